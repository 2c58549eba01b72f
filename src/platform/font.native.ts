import { File, Paths } from 'expo-file-system';
import { isLoaded, loadAsync } from 'expo-font';

/** A phone loads a font only from a file. If the system clears it from the cache, the next start writes it again. */
export async function loadFont(family: string, bytes: Uint8Array): Promise<void> {
  if (isLoaded(family)) return;
  const file = new File(Paths.cache, `${family}.ttf`);
  if (!file.exists || file.size !== bytes.length) file.write(bytes);
  await loadAsync(family, file.uri);
}

import { copyFileSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { fakeFileSystem } from './file-system';

/** expo-sharing, expo-print and the picker of expo-file-system 57, with a user who does as the test says. */
export function fakeExchange(os: 'android' | 'ios', { File, Paths }: ReturnType<typeof fakeFileSystem>) {
  const user = {
    /** The path of the file to pick. Null cancels. */
    picks: null as string | null,
    cancelsPrinting: false,
    received: [] as { name: string; mimeType: string; bytes: Buffer }[],
    printed: [] as string[],
  };

  async function pickFileAsync() {
    if (!user.picks) return { result: null, canceled: true };
    if (os === 'android') return { result: new File(pathToFileURL(user.picks).href), canceled: false };
    const copy = new File(Paths.cache!, basename(user.picks));
    copyFileSync(user.picks, copy.path);
    return { result: copy, canceled: false };
  }
  Object.assign(File, { pickFileAsync });

  return {
    user,
    sharing: {
      async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
        const path = fileURLToPath(uri);
        user.received.push({ name: basename(path), mimeType, bytes: readFileSync(path) });
      },
    },
    print: {
      async printAsync({ html }: { html: string }) {
        if (!user.cancelsPrinting) user.printed.push(html);
        else if (os === 'ios') throw new Error('Printing did not complete');
      },
      /** The PDF holds the page's own text. */
      async printToFileAsync({ html }: { html: string }) {
        const file = new File(Paths.cache!, 'printed.pdf');
        file.write(Buffer.from(html));
        return { uri: file.uri };
      },
    },
  };
}

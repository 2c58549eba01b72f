const loaded = new Set<string>();

export async function loadFont(family: string, bytes: Uint8Array): Promise<void> {
  if (loaded.has(family)) return;
  document.fonts.add(await new FontFace(family, bytes as BufferSource).load());
  loaded.add(family);
}

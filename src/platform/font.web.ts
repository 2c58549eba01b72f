/** By family. */
export const loadedFaces = new Map<string, FontFace>();

export async function loadFont(family: string, bytes: Uint8Array): Promise<void> {
  if (loadedFaces.has(family)) return;
  const face = await new FontFace(family, bytes as BufferSource).load();
  document.fonts.add(face);
  loadedFaces.set(family, face);
}

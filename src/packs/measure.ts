/** Gives a text's width in hundredths of an em. Throws if the font lacks one of its glyphs. */
export type Measure = (text: string) => number;

/** With HarfBuzz, the shaper that Android and Chromium use, so that a page is laid out without measuring text. */
export async function measurer(fontFile: Uint8Array): Promise<Measure> {
  const harfbuzz = await import('harfbuzzjs');
  const face = new harfbuzz.Face(new harfbuzz.Blob(new Uint8Array(fontFile).buffer));
  const font = new harfbuzz.Font(face);
  const buffer = new harfbuzz.Buffer();
  const known = new Map<string, number>();

  function shape(text: string): number {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);
    if (buffer.getGlyphInfos().some(({ codepoint }) => codepoint === 0))
      throw new Error(`The font cannot draw ${text}`);
    const width = Math.round(
      (100 * buffer.getGlyphPositions().reduce((sum, { xAdvance }) => sum + xAdvance, 0)) / face.upem,
    );
    known.set(text, width);
    return width;
  }
  return (text) => known.get(text) ?? shape(text);
}

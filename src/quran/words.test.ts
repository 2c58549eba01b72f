import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ayahMarker } from './words';

test('an ayah’s number is forced right to left, and the font still draws that number', async () => {
  const harfbuzz = await import('harfbuzzjs');
  const file = new Uint8Array(readFileSync('assets/fonts/uthmanic-hafs-v22.ttf'));
  const font = new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(file.buffer)));
  function visibleGlyphs(text: string, direction: 'LTR' | 'RTL') {
    const buffer = new harfbuzz.Buffer();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    buffer.setDirection(harfbuzz.Direction[direction]);
    harfbuzz.shape(font, buffer);
    const positions = buffer.getGlyphPositions();
    return buffer.getGlyphInfos().flatMap(({ codepoint }, index) => (positions[index].xAdvance ? [codepoint] : []));
  }

  for (let ayah = 1; ayah <= 286; ayah++) {
    const digits = ayah.toLocaleString('ar-u-nu-arab');
    assert.equal(ayahMarker(ayah), `\u202e${digits}\u202c`);
    assert.equal(visibleGlyphs(digits, 'LTR').length, 1);
    assert.deepEqual(visibleGlyphs(ayahMarker(ayah), 'RTL'), visibleGlyphs(digits, 'LTR'), digits);
  }
});

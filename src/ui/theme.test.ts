import assert from 'node:assert/strict';
import { test } from 'node:test';
import { palettes, type ColourName } from './theme';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const TEXT_ON: Partial<Record<ColourName, ColourName[]>> = {
  ground: ['ink', 'muted', 'accent', 'wrong', 'giltInk'],
  page: ['ink', 'muted', 'accent', 'wrong', 'missed', 'giltInk'],
  sunken: ['ink', 'muted', 'accent', 'missed'],
  accent: ['onAccent'],
  accentWash: ['ink', 'accent', 'missed'],
  accentSoft: ['ink'],
  giltWash: ['ink', 'muted', 'accent', 'giltInk'],
  wrong: ['onWrong'],
  wrongWash: ['ink', 'wrong', 'accent'],
  recording: ['onRecording'],
  cover: ['onCover', 'onCoverMuted', 'coverGilt'],
};

for (const [scheme, colours] of Object.entries(palettes)) {
  test(`${scheme} text keeps a contrast of 4.5`, () => {
    for (const [ground, inks] of Object.entries(TEXT_ON)) {
      for (const ink of inks) {
        const [low, high] = [luminance(colours[ground]), luminance(colours[ink])].sort((a, b) => a - b);
        const contrast = (high + 0.05) / (low + 0.05);
        assert.ok(contrast >= 4.5, `${ink} on ${ground} is ${contrast.toFixed(2)}`);
      }
    }
  });
}

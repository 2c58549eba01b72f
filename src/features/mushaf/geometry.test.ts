import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPage, PAGE_COUNT } from '../../quran';
import { isOpening, openingGeometry, pageGeometry, setLine } from './geometry';

for (const width of [308, 348, 640]) {
  test(`every line of the mushaf fits a page ${width} wide, and spread lines reach both margins`, () => {
    for (let number = 1; number <= PAGE_COUNT; number++) {
      const page = getPage(number);
      const geometry = isOpening(page) ? openingGeometry(pageGeometry(width)) : pageGeometry(width);
      for (const line of page.lines) {
        if (line.kind !== 'text') continue;
        const { fontSize, gap } = setLine(line, geometry);
        const drawn = line.items.reduce((sum, item) => sum + item.widthEm * fontSize + gap, -gap);
        assert.ok(gap > 0 && drawn < geometry.lineWidth + 0.01, `page ${number} overflows`);
        assert.ok(line.centred || drawn > geometry.lineWidth - 0.01, `page ${number} has a short line`);
      }
    }
  });
}

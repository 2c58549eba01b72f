import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { needs } from '../../../test/support/needs';
import { mushafPack, PACKED_MUSHAFS } from '../../../test/support/packs';
import { itemsOn, MADINAH, type Mushaf, type Page } from '../../quran';
import {
  pageGeometry,
  pageHeight,
  reflowedGeometry,
  setLine,
  textGeometry,
  widthToFit,
  type Geometry,
} from './geometry';
import { joinedLook } from './joined-look';
import { reflow } from './reflow';

function assertFits(page: Page, geometry: Geometry) {
  for (const line of page.lines.filter((line) => line.kind === 'text')) {
    const { fontSize, stretch, gap } = setLine(line, geometry);
    const drawn = line.items.reduce((sum, item) => sum + item.widthEm * fontSize * stretch + gap, -gap);
    assert.ok(gap > 0 && drawn < geometry.lineWidth + 0.01, `page ${page.number} overflows`);
    assert.ok(
      line.centred || line.items.length === 1 || drawn > geometry.lineWidth - 0.01,
      `page ${page.number} has a short line`,
    );
    assert.ok(fontSize > 0.8 * geometry.fontSize, `page ${page.number} has a line set too small`);
  }
}

function assertSetWell(mushaf: Mushaf) {
  for (let number = 1; number <= mushaf.pageCount; number++) {
    const page = mushaf.page(number);
    for (const width of [308, 348, 640]) assertFits(page, textGeometry(page, pageGeometry(width, mushaf.style)));

    const large = reflowedGeometry(348, mushaf.style, [1.4, 1.8, 2.3][number % 3]);
    const reflowed = reflow(page, large, number % 2 === 0);
    assertFits(reflowed, large);
    assert.deepEqual(itemsOn(reflowed), itemsOn(page));
    assert.ok(reflowed.lines.every((line) => line.kind !== 'text' || line.items[0].kind === 'word'));
  }
  for (let height = 400; height < 1400; height++) {
    const drawn = pageHeight(mushaf.page(3), pageGeometry(widthToFit(height, mushaf.style), mushaf.style, height));
    assert.ok(drawn <= height && drawn > height - 20, `a page for ${height} is ${drawn} tall`);
  }
}

test('every line of the bundled mushaf fits its page, as printed and as large text', () => assertSetWell(MADINAH));

describe('so does every line of', needs('fixtures'), () => {
  for (const id of PACKED_MUSHAFS) test(id, async () => assertSetWell((await mushafPack(id)).asPrinted));
});

test('two words that are written as one show the mark of either, and stay hidden until both are said', () => {
  const missed = { mark: 'missed', label: 'Missed' } as const;
  const shown = (...looks: Parameters<typeof joinedLook>) => {
    const { look, isSecond } = joinedLook(...looks);
    return [look.mark, isSecond];
  };
  assert.deepEqual(shown({}, missed), ['missed', true]);
  assert.deepEqual(shown(missed, { highlighted: true }), ['missed', false]);
  assert.deepEqual(shown(missed, { mark: 'wrong', selected: true }), ['wrong', true]);
  assert.equal(joinedLook({ hidden: false }, { hidden: true }).look.hidden, true);
});

import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { asFile, Disk, sha256 } from '../../../test/platform/support/disk';
import { family } from '../../../test/platform/support/family';
import type { TestLibrary } from '../../../test/platform/support/library';
import { snapshot } from '../../../test/platform/support/snapshot';
import { Failure } from '../../platform/failure';
import { DEFAULT_PLANS } from '../../revision';
import { ArchiveWriter, MAX_ENTRY_BYTES } from './archive';
import { MANIFEST } from './format';
import { BLOCK, encodeHeader } from './tar';

describe('a bad backup is refused with its cause, and changes nothing', () => {
  let app: TestLibrary;
  let good: Buffer;
  let untouched: Awaited<ReturnType<typeof snapshot>>;
  let entries: [name: string, text: string][];

  before(async () => {
    app = await family();
    [good, untouched] = [await app.backUp(), await snapshot(app)];
    const { archive } = await app.household.readBackup(asFile(good));
    entries = archive.entries.map(({ name, offset, size }) => [name, good.toString('latin1', offset, offset + size)]);
  });

  async function refused(bytes: Uint8Array, code: string) {
    await assert.rejects(app.restore(bytes, 'replace'), { code });
    assert.deepEqual(await snapshot(app), untouched);
  }

  /** With checksums that match, as only someone who means to could make it. */
  async function forged(list: typeof entries): Promise<Uint8Array> {
    const disk = new Disk();
    const writer = new ArchiveWriter(disk, 'outbox/forged', async (bytes) => sha256(bytes), 0);
    for (const [name, text] of list) await writer.add(name, Buffer.from(text, 'latin1'));
    await writer.finish();
    return disk.read('outbox/forged', 0, Infinity);
  }

  const edited = (from: string | RegExp, to: string) => {
    const index = entries.findIndex(([, text]) => text.replace(from, to) !== text);
    assert.ok(index >= 0, `The backup has no ${from}`);
    return forged(entries.with(index, [entries[index]![0], entries[index]![1].replace(from, to)]));
  };

  test('not a backup', async () => {
    const others = ['', 'date,score\n', '{"version":1}', 'PK\x03\x04'].map((text) => Buffer.from(text));
    for (const bytes of [...others, gzipSync(Buffer.alloc(1e7))]) await refused(bytes, 'not-a-backup');
  });

  test('cut off anywhere', async () => {
    for (let size = MANIFEST.length; size < good.length; size += size % BLOCK ? BLOCK - (size % BLOCK) : 77) {
      await assert.rejects(app.restore(good.subarray(0, size)), { code: 'backup-cut-off' }, `at ${size}`);
    }
    await refused(good.subarray(0, -1), 'backup-cut-off');
  });

  test('edited, in its text or its audio', async () => {
    const text = good.toString('latin1');
    for (const other of [text.replace('Maryam', 'Miryam'), text.replace('9000', '90000'), `${text}\n`]) {
      await refused(Buffer.from(other, 'latin1'), 'backup-damaged');
    }
    const audio = good.indexOf('recordings/') + BLOCK;
    await refused(good.with(audio, good[audio]! ^ 1), 'backup-damaged');
  });

  test('from a newer version', async () => {
    await refused(await edited('"version": 1', '"version": 2'), 'backup-newer');
    await refused(await edited(/"schemaVersion": \d+/, '"schemaVersion": 99'), 'backup-newer');
  });

  test('made to unpack to a huge size, without reading that much', async () => {
    const second = good.indexOf('profiles/1/');
    const head = Buffer.concat([
      good.subarray(0, second),
      encodeHeader({ name: 'profiles/1/evidence-1.json', size: 8e9, time: 0 }),
    ]);
    let bytesRead = 0;
    const sparse = {
      size: 9e9,
      async read(offset: number, length: number) {
        assert.ok((bytesRead += length) < MAX_ENTRY_BYTES / 1000);
        const bytes = new Uint8Array(length);
        bytes.set(head.subarray(offset, offset + length));
        return bytes;
      },
    };
    await assert.rejects(app.household.readBackup(sparse), { code: 'backup-too-large' });
  });

  test('with entries that never end', async () => {
    const second = good.indexOf('profiles/1/');
    const empty = encodeHeader({ name: 'recordings/a.wav', size: 0, time: 0 });
    const endless = {
      size: 1e12,
      read: async (offset: number, length: number) =>
        offset < second ? good.subarray(offset, offset + length) : offset < 1e11 ? empty : new Uint8Array(length),
    };
    await assert.rejects(app.household.readBackup(endless), { code: 'backup-too-large' });
  });

  test('forged to write elsewhere, or to hold what the app cannot use', async () => {
    await app.household.readBackup(asFile(await forged(entries)));
    for (const name of ['recordings/../hifz.db', 'models/words.onnx', 'profiles/9/take-1.json']) {
      await refused(await forged([...entries, [name, '[]']]), 'backup-damaged');
    }
    const stray = JSON.stringify([{ name: 'models/words.onnx' }]);
    await refused(await forged([...entries, ['profiles/1/discardedFile-1.json', stray]]), 'backup-damaged');
    const khatm = (days: number) => [{ day: '2026-01-01', rules: JSON.stringify({ ...DEFAULT_PLANS.khatm, days }) }];
    const backwards = JSON.stringify([{ startIndex: 9, endIndex: 1 }]);
    const added = { day: '2026-01-01', id: 'a', planKind: null, part: 'added', planned: '[]', status: 'set' };
    for (const [table, rows] of Object.entries({ plan: khatm(0), assignment: [{ ...added, ranges: backwards }] }))
      await refused(await forged([...entries, [`profiles/1/${table}-9.json`, JSON.stringify(rows)]]), 'backup-damaged');
    await refused(await forged(entries.filter(([name]) => !name.includes('evidence'))), 'backup-damaged');
    for (const [from, to] of [
      [/\{"id":"/, '{"id":"../'],
      [/"day":"[^"]*"/, '"day":"soon"'],
      [/"recitationId":"/, '"recitationId":"nobody'],
      [/\\"easy\\"/, '\\"lenient\\"'],
      [/\\"surah\\":112/, '\\"surah\\":115'],
      [/"startIndex":\d+/, '"startIndex":99999'],
      [/"prompts":"\[\]"/, '"prompts":"["'],
    ] as const) {
      await refused(await edited(from, to), 'backup-damaged');
    }
  });

  test('fuzzed: any change to its bytes is refused, or lies in padding', async () => {
    const change = fc.tuple(fc.nat(good.length), fc.nat(3), fc.uint8Array({ maxLength: 3 }));
    const contents = async (bytes: Uint8Array) => {
      const { archive } = await app.household.readBackup(asFile(bytes));
      return Promise.all(archive.entries.map(async (entry) => [entry.name, sha256(await archive.read(entry))]));
    };
    const original = await contents(good);
    const property = fc.asyncProperty(fc.noBias(change), async ([at, removed, added]) => {
      await contents(Buffer.concat([good.subarray(0, at), added, good.subarray(at + removed)])).then(
        (read) => assert.deepEqual(read, original),
        (error) => assert.match(error instanceof Failure ? error.code : String(error), /^(not-a-)?backup/),
      );
    });
    await fc.assert(property, { seed: 1421, numRuns: 1000 });
  });

  test('fuzzed: forged values are refused, or leave a phone on which everything opens', async () => {
    const texts = entries.filter(([name]) => name.endsWith('.json'));
    const value = fc.constantFrom('null', '-1', '0', '115', '1e99', '0.5', '[]', '{}', 'true');
    const property = fc.asyncProperty(
      fc.noBias(fc.tuple(fc.constantFrom(...texts), fc.nat(), value)),
      async (input) => {
        const [[name, text], pick, value] = input;
        const values = [...text.matchAll(/(?<=[:[,] ?)(-?\d[\d.]*|\[\]|\{\}|"[\w-]*"(?!:)|\\"\w*\\"(?!:))/g)];
        const { index, 0: old } = values[pick % values.length]!;
        const altered = text.slice(0, index) + value + text.slice(index + old.length);
        const bytes = await forged(entries.map((entry) => (entry[0] === name ? [name, altered] : entry)));
        await app.restore(bytes, 'replace').then(
          () => snapshot(app),
          (error) => assert.match(error.code, /^backup-/, String(error)),
        );
      },
    );
    await fc.assert(property, { seed: 604, numRuns: 100, endOnFailure: true });
  });
});

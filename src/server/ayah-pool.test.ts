import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { needs, sampleFile } from '../../test/support';
import { BUNDLED_MODELS } from '../node/model';
import { pooledAlignAyah } from './ayah-pool';

// Workers that were never stopped would also keep this test's process from ending.
test('workers that were stopped for being idle start again at the next miss', needs('fixtures'), async () => {
  const align = pooledAlignAyah(BUNDLED_MODELS, { workers: 1, idleMs: 1 });
  const request = {
    file: sampleFile(112, 2),
    ayah: { surah: 112, ayah: 2 },
    isWhole: true,
    modelsFolder: BUNDLED_MODELS,
  };
  const first = await align(request);
  assert.equal('times' in first && first.times.words.length, 2);
  await setTimeout(20);
  assert.deepEqual(await align(request), first);
});

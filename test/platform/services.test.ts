import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { wholeSurah } from '../../src/quran';
import { assembleServices } from '../../src/services/assemble';
import { needs, recitation } from '../support';
import { serveMedia } from '../support/server';
import { openPhone } from './phone';
import { FakeMicrophone } from './support/device';

describe(
  'the services on the native adapters, with the real model, database and server',
  needs('fixtures', 'ffmpeg'),
  () => {
    test('download, record, grade, play, recover a take, and notice a damaged model', async (t) => {
      const server = await serveMedia();
      t.after(server.close);
      const microphone = new FakeMicrophone();
      const phone = await openPhone('ios');
      const platform = { ...phone.platform, microphone, mediaUrl: server.url };
      const { models, recorder, household, library, wordPlayer } = await assembleServices(platform);

      await assert.rejects(recorder.prepare(), { code: 'model-missing' });
      await models.download('words');
      assert.equal(models.status('words').state, 'ready');

      const audio = recitation('112', { omit: '112:4:3' });
      const mistakes = async (id: string) =>
        (await library.recitation(id))!.grade.marks
          .filter(({ type }) => type !== 'ok')
          .map(({ type, ayah, wordIndex }) => `${type} ${ayah}:${wordIndex}`);

      const live = await recorder.start(wholeSurah(112));
      microphone.say(audio);
      await live.finish();
      assert.deepEqual(await mistakes(live.id), ['missed 4:3']);
      const [firstWord] = (await library.recitation(live.id))!.grade.marks;
      assert.equal(await wordPlayer.playAyah(firstWord!), 'played');
      assert.equal((await wordPlayer.playWord(live.id, firstWord!))?.own, 'played');

      const left = await recorder.start(wholeSurah(112));
      microphone.say(audio);
      await left.suspend();
      await recorder.gradeUnfinished(left.id);
      assert.deepEqual(await mistakes(left.id), ['missed 4:3'], 'the saved audio grades as the live audio did');

      await writeFile(
        phone.pathOf(models.installedFile('words')!),
        Buffer.alloc(models.status('words').installed!.sizeBytes),
      );
      await household.close();
      const restarted = await assembleServices(platform);
      await assert.rejects(restarted.recorder.prepare(), { code: 'model-damaged' });
      assert.deepEqual(
        [restarted.models.status('words').state, (await restarted.library.history()).length],
        ['absent', 2],
      );
    });
  },
);

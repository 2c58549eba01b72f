import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { wholeSurah } from '../../src/quran';
import { assembleServices } from '../../src/services/assemble';
import { needs, recitation } from '../support';
import { serveMedia } from '../support/server';
import { openPhone } from './phone';
import { FakeMicrophone, until } from './support/device';

describe(
  'the services on the native adapters, with the real model, database and server',
  needs('fixtures', 'ffmpeg'),
  () => {
    test('download, record, grade, play, and notice a damaged model', async (t) => {
      const server = await serveMedia();
      t.after(server.close);
      const microphone = new FakeMicrophone();
      const phone = await openPhone('ios');
      const platform = { ...phone.platform, microphone, mediaUrl: server.url };
      const { models, sittings, household, library, wordPlayer } = await assembleServices(platform);

      await assert.rejects(sittings.prepare(), { code: 'model-missing' });
      await models.download('words');
      assert.equal(models.status('words').state, 'ready');

      const audio = recitation('112', { omit: '112:4:3' });
      const mistakes = async (id: string) =>
        (await library.recitation(id))!.grade.marks
          .filter(({ type }) => type !== 'ok')
          .map(({ type, ayah, wordIndex }) => `${type} ${ayah}:${wordIndex}`);

      const runner = await sittings.open([{ passage: wholeSurah(112) }], {
        vibrate() {},
        onFailure: assert.fail,
      } as never);
      runner.send({ type: 'start' });
      await until(() => runner.state.take);
      microphone.say(audio);
      runner.send({ type: 'stop' });
      const [id] = (await runner.settled()).recitationIds;
      assert.deepEqual(await mistakes(id), ['missed 4:3']);
      const [firstWord] = (await library.recitation(id))!.grade.marks;
      assert.equal(await wordPlayer.playAyah(firstWord!), 'played');
      assert.equal((await wordPlayer.playWord(id, firstWord!))?.own, 'played');

      await writeFile(
        phone.pathOf(models.installedFile('words')!),
        Buffer.alloc(models.status('words').installed!.sizeBytes),
      );
      await household.close();
      const restarted = await assembleServices(platform);
      await assert.rejects(restarted.sittings.prepare(), { code: 'model-damaged' });
      assert.deepEqual(
        [restarted.models.status('words').state, (await restarted.library.history()).length],
        ['absent', 1],
      );
    });
  },
);

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { formatPassage, parsePassage } from '../../src/quran';
import { assembleServices, type Services } from '../../src/services/assemble';
import { eraseAll } from '../../src/services/erase';
import { joinAudio, needs, quiet, recitation, tempFile, writeAudio } from '../support';
import { serveMedia } from '../support/server';
import { openPhone } from './phone';
import { until } from './support/device';

describe('voice notes on the native adapters, with the real model and database', needs('fixtures', 'ffmpeg'), () => {
  let server: Awaited<ReturnType<typeof serveMedia>>;
  let phone: Awaited<ReturnType<typeof openPhone>>;
  let services: Services;

  before(async () => {
    [server, phone] = [await serveMedia(), await openPhone('android')];
    services = await assembleServices({ ...phone.platform, mediaUrl: server.url });
    services.exchange.onReceived((files) => services.noteChecker.add(files), assert.ifError);
  });
  after(() => server.close());

  async function share(...paths: string[]) {
    phone.exchange.user.shares = paths;
    phone.appState.emit('change', 'active');
    await until(() => phone.exchange.user.shares.length === 0);
  }

  async function outcomes() {
    await services.noteChecker.idle();
    return services.household.notes.listed.map(({ summary, problem, status }) =>
      summary ? `${summary.spans.map(formatPassage).join(' ')}, ${summary.mistakes}` : (problem ?? status),
    );
  }

  test('shared files wait for the model, and a bad one names its cause and stops no other', async () => {
    const opus = writeAudio(recitation('112', { omit: '112:4:3' }), 'note 1.opus');
    const mp3 = readFileSync(writeAudio(quiet(3), 'whole.mp3'));
    await share('https://example.org/note.mp3');
    await share(
      tempFile('empty.m4a', ''),
      tempFile('half.opus', readFileSync(opus).subarray(0, 9000)),
      tempFile('half.mp3', mp3.subarray(0, 4001)),
      tempFile('letter.mp3', 'Dear teacher'),
      tempFile('noise.flac', 'fLaC, and then nothing of the kind'),
      writeAudio(new Float32Array(902 * 16000), 'long.wav', ['-ar', '8000', '-c:a', 'pcm_u8']),
      opus,
      opus,
      writeAudio(quiet(2), 'silence.wav'),
      writeAudio(joinAudio(recitation('108'), quiet(1), recitation('112')), 'two.m4a'),
    );
    await services.noteChecker.idle();
    assert.equal(services.noteChecker.state.failure, 'model-missing');
    await services.models.download('words');
    assert.deepEqual(await outcomes(), [
      ...['empty', 'cut-off', 'cut-off', 'not-audio', 'damaged', 'too-long'],
      ...['112:1-4, 1', 'duplicate', 'unplaced', '108:1-3 112:1-4, 0'],
    ]);
    assert.deepEqual(await phone.platform.files.list('notes'), []);
  });

  test('a note is checked again, from its own recording, against the passage that is named', async () => {
    const { notes, current } = services.household;
    const [ikhlas, , silence] = notes.listed.slice(6);
    await notes.correct([ikhlas.id, silence.id], { profileId: current.id, named: parsePassage('112:1-113:1') });
    assert.deepEqual((await outcomes()).slice(6, 9), ['112:1-113:1, 2', 'duplicate', 'not-heard']);
    assert.deepEqual(
      (await services.library.history()).map(({ mistakes, hasAudio }) => [mistakes, hasAudio]),
      [[2, true]],
    );
    assert.equal((await phone.platform.files.list('recordings')).length, 4);
  });

  test('feedback is a picture with a text', async () => {
    await services.pictures.share([await services.pictures.capture({})], 'Well done');
    const { received, captions } = phone.exchange.user;
    assert.deepEqual([received.map(({ mimeType }) => mimeType), captions], [['image/png'], ['Well done']]);
  });

  test('erasing in the middle of a check leaves no audio', async () => {
    await share(writeAudio(recitation('114'), 'a.wav'), writeAudio(recitation('113'), 'b.wav'));
    await until(() => services.noteChecker.state.percent > 0);
    await eraseAll(services);
    const { files } = phone.platform;
    assert.deepEqual([await outcomes(), await files.list('notes'), await files.list('recordings')], [[], [], []]);
  });
});

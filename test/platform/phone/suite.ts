import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { grade } from '../../../src/grading';
import { FOLDERS } from '../../../src/platform/types';
import { Outbox } from '../../../src/services/outbox';
import { Household } from '../../../src/storage';
import { listen } from '../../support/server';
import { tempFile } from '../../support/temp';
import { contracts } from '../contracts';
import { contractRoutes } from '../support/contract-routes';
import { until } from '../support/device';
import { openPhone } from '.';

export function describePhone(os: 'android' | 'ios') {
  describe(`the native adapters, over stand-ins for ${os}`, () => {
    let phone: Awaited<ReturnType<typeof openPhone>>;
    let server: Awaited<ReturnType<typeof listen>>;
    const unheard = { onSamples() {}, onInterrupted() {} };

    before(async () => ([phone, server] = await Promise.all([openPhone(os), listen(contractRoutes())])));
    after(() => server.close());

    for (const [name, contract] of Object.entries(contracts)) {
      test(name, () =>
        contract({ platform: phone.platform, server: server.url, shownNotifications: () => phone.notifications.shown }),
      );
    }

    test('a pack’s font is handed to the system as a file', async () => {
      await phone.platform.loadFont('Mushaf-1', Uint8Array.of(1, 2, 3));
      assert.deepEqual([...phone.fonts.get('Mushaf-1')], [1, 2, 3]);
    });

    test('recordings, models and the database are kept out of backups', () => {
      const excluded = phone.blobUtil.excludedFromBackup.map((path) => basename(path));
      assert.deepEqual(excluded, os === 'ios' ? [...FOLDERS, 'SQLite'] : []);
    });

    test('a backup goes out through the share sheet, and comes back in through the picker', async () => {
      const { platform, exchange } = phone;
      const household = await Household.open({ ...platform, grade, now: Date.now });
      const outbox = new Outbox(household, platform.files, platform.exchange, platform.pictures, Date.now);
      await household.add('Maryam');
      await outbox.shareBackup(true);
      const { name, bytes } = exchange.user.received.pop()!;
      await household.eraseAll();
      await outbox.empty();

      assert.equal(await platform.exchange.pick(), null);
      exchange.user.picks = tempFile(name, bytes);
      const file = (await platform.exchange.pick())!;
      await household.restore(await household.readBackup(file), 'add');
      file.release();
      assert.equal(household.current.name, 'Maryam');
      assert.ok(existsSync(exchange.user.picks), 'the user’s own file is left alone');
      assert.deepEqual([readdirSync(phone.pathOf('SQLite')).length, await platform.files.list('outbox')], [3, []]);
      await household.close();
      await platform.deleteDatabase('never-made.db');
    });

    test('a page is shared as a PDF, also twice, and closing the print dialog is no failure', async () => {
      const { exchange } = phone.platform;
      const { user } = phone.exchange;
      for (const page of ['first', 'second']) await exchange.sharePage(page, 'report');
      assert.deepEqual(user.received.pop(), {
        name: 'report.pdf',
        mimeType: 'application/pdf',
        bytes: Buffer.from('second'),
      });
      await exchange.printPage('printed');
      user.cancelsPrinting = true;
      await exchange.printPage('not printed');
      assert.deepEqual(user.printed, ['printed']);
      assert.equal(
        await exchange.fontAsDataUrl(pathToFileURL(tempFile('a.ttf', 'abc')).href),
        'data:font/ttf;base64,YWJj',
      );
    });

    test('the microphone runs on with the screen off, under a service that ends with the sitting', async () => {
      const { microphone } = phone.platform;
      let buffers = 0;
      const leave = await microphone.runInBackground({ title: 'Listening', text: '' });
      const close = await microphone.open({ onSamples: () => buffers++, onInterrupted: assert.fail });
      phone.appState.emit('change', 'background');
      await until(() => buffers > 3);
      await close();
      assert.deepEqual(phone.audio.service, ['microphone']);
      leave();
      await until(() => phone.audio.service === null);
    });

    test('a microphone that is refused or busy is named, and leaves playback working', async () => {
      phone.audio.isPermitted = false;
      await assert.rejects(phone.platform.microphone.open(unheard), { code: 'microphone-denied' });
      Object.assign(phone.audio, { isPermitted: true, isMicrophoneBusy: true });
      await assert.rejects(phone.platform.microphone.open(unheard), { code: 'microphone-unavailable' });
      assert.deepEqual([phone.audio.category, phone.audio.openStreams], ['playback', 0]);
    });

    test('a kept file plays to its end', async () => {
      const { player, files } = phone.platform;
      await files.append('reference/112001.mp3', new Uint8Array(3200));
      const ending = await new Promise((resolve) =>
        player.play({ source: { file: 'reference/112001.mp3' }, speed: 1 }, (event) => {
          if (event === 'finished' || event === 'failed') resolve(event);
        }),
      );
      player.stop();
      assert.equal(ending, 'finished');
    });

    test('after a call a sound goes on, unless it was stopped during the call', async () => {
      const { audio, platform } = phone;
      const heardAgain = (from = audio.heardMs) => until(() => audio.heardMs > from);
      const play = () => platform.player.play({ source: { wav: new Uint8Array(1e6) }, speed: 1 }, () => undefined);
      play();
      await heardAgain();
      audio.call()();
      await heardAgain();

      const [hangUp, heardMs] = [audio.call(), audio.heardMs];
      platform.player.stop();
      hangUp();
      await until(() => !audio.isPlaying());
      assert.equal(audio.heardMs, heardMs);
      play();
      await heardAgain();
      platform.player.stop();
    });

    test('the lock screen follows the sound', () => {
      const { player } = phone.platform;
      for (const lockScreen of [
        { title: '1', artist: '' },
        { title: '2', artist: '' },
        undefined,
        { title: '3', artist: '' },
      ]) {
        player.play({ source: { wav: new Uint8Array(100) }, speed: 1, lockScreen }, () => undefined);
        assert.deepEqual(phone.audio.lockScreen, lockScreen ?? null);
      }
      player.stop();
      assert.equal(phone.audio.lockScreen, null);
    });
  });
}

import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { FOLDERS } from '../../../src/platform/types';
import { listen } from '../../support/server';
import { contracts } from '../contracts';
import { contractRoutes } from '../support/contract-routes';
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

    test('recordings, models and the database are kept out of backups', () => {
      const excluded = phone.blobUtil.excludedFromBackup.map((path) => basename(path));
      assert.deepEqual(excluded, os === 'ios' ? [...FOLDERS, 'SQLite'] : []);
    });

    test('leaving the app interrupts the microphone, and a glance at a notification does not', async () => {
      let interruptions = 0;
      const close = await phone.platform.microphone.open({ ...unheard, onInterrupted: () => interruptions++ });
      phone.appState.emit('change', 'inactive');
      assert.equal(interruptions, 0);
      phone.appState.emit('change', 'background');
      await close();
      phone.appState.emit('change', 'background');
      assert.equal(interruptions, 1);
    });

    test('a microphone that is refused or busy is named, and leaves playback working', async () => {
      phone.audio.isPermitted = false;
      await assert.rejects(phone.platform.microphone.open(unheard), { code: 'microphone-denied' });
      Object.assign(phone.audio, { isPermitted: true, isMicrophoneBusy: true });
      await assert.rejects(phone.platform.microphone.open(unheard), { code: 'microphone-unavailable' });
      assert.deepEqual([phone.audio.category, phone.audio.openStreams], ['playback', 0]);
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

import { randomUUID, webcrypto } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { readFile, unlink } from 'node:fs/promises';
import Module, { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import type { Platform } from '../../../src/platform/types';
import { openSqlite, type TestConnection } from '../support/disk';
import { fakeAudio } from './audio';
import { fakeAudioApi } from './audio-api';
import { fakeBlobUtil } from './blob-util';
import { fakeExchange } from './exchange';
import { fakeFileSystem } from './file-system';
import { fakeNotifications } from './notifications';
import { fakeOnnxRuntime } from './onnx-runtime';

/** Stand-ins for the native libraries, by package name. */
export function phoneLibraries(os: 'android' | 'ios') {
  const database: Pick<TestConnection, 'beforeQuery'> = {};
  const audio = fakeAudio(os);
  const blobUtil = fakeBlobUtil(os);
  const fileSystem = fakeFileSystem();
  const exchange = fakeExchange(os, fileSystem);
  const notifications = fakeNotifications(os);
  const pathOf = (name: string) => fileURLToPath(`${fileSystem.Paths.document!.uri}/${name}`);
  const libraries: Record<string, object> = {
    'expo-audio': audio,
    'expo-crypto': {
      randomUUID,
      CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
      digest: (algorithm: string, bytes: Uint8Array) => webcrypto.subtle.digest(algorithm, Buffer.from(bytes)),
    },
    'expo-print': exchange.print,
    'expo-sharing': exchange.sharing,
    'expo-file-system': fileSystem,
    'expo-keep-awake': { activateKeepAwakeAsync: async () => undefined, deactivateKeepAwake: async () => undefined },
    'expo-network': {
      getNetworkStateAsync: async () => ({ isConnected: true }),
      addNetworkStateListener: () => ({ remove() {} }),
    },
    'expo-notifications': notifications,
    'expo-sqlite': {
      async openDatabaseAsync(name: string) {
        const sqlite = openSqlite(pathOf(`SQLite/${name}`));
        sqlite.beforeQuery = (sql) => database.beforeQuery?.(sql);
        return { getAllAsync: sqlite.query, closeAsync: sqlite.close };
      },
      deleteDatabaseAsync: (name: string) => unlink(pathOf(`SQLite/${name}`)),
    },
    'onnxruntime-react-native': fakeOnnxRuntime(),
    'react-native-audio-api': fakeAudioApi,
    'react-native-background-actions': audio.backgroundActions,
    'react-native-blob-util': blobUtil,
    'react-native-share': exchange.share,
    'react-native-view-shot': exchange.viewShot,
  };
  return { libraries, pathOf, audio, blobUtil, database, notifications, exchange };
}

/**
 * The real native adapters over stand-ins for their libraries, written from those libraries' source. They show that
 * the adapters cope with what that source does, not that a phone does it. One phone a process.
 */
export async function openPhone(os: 'android' | 'ios') {
  const appState = new EventEmitter();
  const fonts = new Map<string, Buffer>();
  const { pathOf, audio, blobUtil, notifications, exchange, ...phone } = phoneLibraries(os);
  const libraries: Record<string, object> = {
    ...phone.libraries,
    'expo-asset': { Asset: { fromModule: (localUri: string) => ({ downloadAsync: async () => ({ localUri }) }) } },
    'expo-font': {
      isLoaded: (family: string) => fonts.has(family),
      loadAsync: async (family: string, uri: string) => void fonts.set(family, await readFile(new URL(uri))),
    },
    'react-native': {
      Platform: { OS: os },
      Linking: { openSettings: async () => undefined },
      AppState: {
        addEventListener(event: string, listener: () => void) {
          appState.on(event, listener);
          return { remove: () => appState.off(event, listener) };
        },
      },
    },
  };

  const load = Module.prototype.require;
  Module.prototype.require = function (this: Module, name: string) {
    return libraries[name] ?? load.call(this, name);
  } as typeof load;
  Object.assign(globalThis, { __DEV__: true });
  const platform: Platform = await createRequire(__filename)('../../../src/platform/index.native').openPlatform();
  return { platform, pathOf, fonts, appState, audio: audio.phone, blobUtil, notifications, exchange };
}

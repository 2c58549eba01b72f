import { randomUUID } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { sha256 } from '../support/disk';

/** react-native-blob-util 0.25, after its fetch.js, ReactNativeBlobUtilReq.java and ReactNativeBlobUtilRequest.mm. */
export function fakeBlobUtil(os: string) {
  const excludedFromBackup: string[] = [];

  function download(path: string, url: string, headers: Record<string, string>) {
    const taskId = randomUUID();
    const controller = new AbortController();
    let onState: (head: object) => void = () => undefined;
    let onProgress: (received: unknown) => void = () => undefined;

    async function transfer() {
      const response = await fetch(url, { headers, signal: controller.signal });
      const named = [...response.headers].map(([name, value]) => [os === 'ios' ? name.toUpperCase() : name, value]);
      const head = { taskId, status: response.status, headers: Object.fromEntries(named) };
      // On iOS a short reply can end before its state event, and all that is known of it then is its status.
      const isAnnounced = os === 'android' || response.ok;
      if (isAnnounced) onState(head);
      onState({ taskId: 'some other task', status: 500, headers: {} });
      // The body is written, and the promise resolves, whatever the status.
      writeFileSync(path, '');
      let received = 0;
      for await (const part of response.body!) {
        appendFileSync(path, part);
        onProgress(String((received += part.length)));
      }
      return { info: () => (isAnnounced ? head : { status: response.status }) };
    }

    return Object.assign(transfer(), {
      taskId,
      stateChange: (listener: typeof onState) => void (onState = listener),
      progress: (_: object, listener: typeof onProgress) => void (onProgress = listener),
      cancel: () => controller.abort(),
    });
  }

  return {
    excludedFromBackup,
    config: ({ path }: { path: string }) => ({
      fetch: (_: 'GET', url: string, headers: Record<string, string>) => download(path, url, headers),
    }),
    fs: { hash: async (path: string) => sha256(readFileSync(path)) },
    ios: {
      async excludeFromBackupKey(path: string) {
        // An address that does not parse is a silent success.
        if (!path.includes(' ') && existsSync(fileURLToPath(`file://${path}`))) excludedFromBackup.push(path);
      },
    },
  };
}

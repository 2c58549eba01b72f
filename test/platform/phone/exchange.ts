import { randomUUID } from 'node:crypto';
import { copyFileSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { fakeFileSystem } from './file-system';

/** The libraries that share, print, capture and pick files, with a user who does as the test says. */
export function fakeExchange(os: 'android' | 'ios', { File, Paths }: ReturnType<typeof fakeFileSystem>) {
  const user = {
    /** The path of the file to pick. Null cancels. */
    picks: null as string | null,
    /** What another app has shared to this one: paths, or a link. */
    shares: [] as string[],
    captions: [] as string[],
    cancelsPrinting: false,
    received: [] as { name: string; mimeType: string; bytes: Buffer }[],
    printed: [] as string[],
  };

  function copyOf(path: string) {
    const copy = new File(Paths.cache!, basename(path));
    copyFileSync(path, copy.path);
    return copy;
  }

  async function shareAsync(uri: string, { mimeType }: { mimeType: string }) {
    const path = fileURLToPath(uri);
    user.received.push({ name: basename(path), mimeType, bytes: readFileSync(path) });
  }

  async function pickFileAsync({ multipleFiles = false }) {
    if (!user.picks) return { result: null, canceled: true };
    const file = os === 'android' ? new File(pathToFileURL(user.picks).href) : copyOf(user.picks);
    return { result: multipleFiles ? [file] : file, canceled: false };
  }
  Object.assign(File, { pickFileAsync });

  return {
    user,
    sharing: {
      shareAsync,
      getSharedPayloads: () =>
        user.shares.map((value) => ({ value, shareType: /^http/.test(value) ? 'url' : 'audio' })),
      getResolvedSharedPayloadsAsync: async () => user.shares.map((path) => ({ contentUri: copyOf(path).uri })),
      clearSharedPayloads: () => void (user.shares = []),
    },
    share: {
      async open({ url = '', urls = [url], type = '', message = '' }) {
        // On Android the library's file provider reaches no other folder of the app's.
        if (!urls.every((uri) => uri.startsWith(Paths.cache!.uri))) throw new Error('Failed to find configured root');
        for (const uri of urls) await shareAsync(uri, { mimeType: type });
        user.captions.push(message);
      },
    },
    viewShot: {
      async captureRef() {
        const file = new File(Paths.cache!, `${randomUUID()}.png`);
        file.write(Buffer.from('picture'));
        return os === 'ios' ? file.path : file.uri;
      },
    },
    print: {
      async printAsync({ html }: { html: string }) {
        if (!user.cancelsPrinting) user.printed.push(html);
        else if (os === 'ios') throw new Error('Printing did not complete');
      },
      /** The PDF holds the page's own text. */
      async printToFileAsync({ html }: { html: string }) {
        const file = new File(Paths.cache!, 'printed.pdf');
        file.write(Buffer.from(html));
        return { uri: file.uri };
      },
    },
  };
}

// What every adapter promises. This file runs both in Chromium and in Node, so it imports nothing of Node's.
import type { Platform, PlayerEvent, RangeRequest, Sound } from '../../src/platform/types';
import { pcmWav } from '../../src/recording/wav';

export interface Subject {
  platform: Platform;
  /** Runs `contractRoutes`. */
  server: string;
  /** The bodies of the notifications shown so far. */
  shownNotifications(): string[];
}

function equal(actual: unknown, expected: unknown): void {
  const [a, b] = [actual, expected].map((value) => JSON.stringify(value));
  if (a !== b) throw new Error(`Expected ${b}, but got ${a}`);
}

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
const rejects = async (work: Promise<unknown>) =>
  equal(
    await work.then(
      () => 'resolved',
      () => 'rejected',
    ),
    'rejected',
  );

async function until(condition: () => unknown): Promise<void> {
  for (let waited = 0; !condition(); waited += 10) {
    if (waited > 20_000) throw new Error(`Never happened: ${condition}`);
    await sleep(10);
  }
}

function download({ platform, server }: Subject, path: string, options: Partial<RangeRequest> = {}) {
  const destination = `models/${platform.newId()}` as const;
  const seen = { status: 0, contentRange: null as string | null };
  const done = platform.fetchRange({
    url: server + path,
    firstByte: 2,
    lastByte: 5,
    destination,
    signal: new AbortController().signal,
    onResponse: (status, contentRange) => Object.assign(seen, { status, contentRange }),
    onProgress: () => undefined,
    ...options,
  });
  const body = async () => String.fromCharCode(...(await platform.files.read(destination, 0, 100)));
  return { done, seen, body };
}

const tone = (seconds: number) => ({
  wav: pcmWav(Float32Array.from({ length: seconds * 16000 }, (_, i) => Math.sin(i / 5) / 4)),
});

function play({ platform }: Subject, source: Sound['source']): PlayerEvent[] {
  const events: PlayerEvent[] = [];
  platform.player.play({ source, speed: 1.5, lockScreen: { title: 'Ayah', artist: 'Reciter' } }, (event) => {
    if (event !== 'waiting' && event !== events.at(-1)) events.push(event);
  });
  return events;
}

export const contracts: Record<string, (subject: Subject) => Promise<void>> = {
  async 'files are appended to, read in part, hashed, listed and removed'({ platform: { files } }) {
    const name = 'recordings/a.wav';
    equal(await files.size(name), null);
    await files.append(name, Uint8Array.of(97));
    await files.append(name, Uint8Array.of(0, 98, 99).subarray(1));
    equal(
      [await files.size(name), [...(await files.read(name, 1, 10))], (await files.read(name, 3, 1)).length],
      [3, [98, 99], 0],
    );
    equal(await files.sha256(name), 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
    equal(await files.list('recordings'), [name]);
    await files.remove(name);
    await files.remove(name);
    equal(await files.list('recordings'), []);
    await rejects(files.read(name, 0, 1));
    equal((await files.freeBytes()) > 0, true);
  },

  async 'a download gives the range that was asked for'(subject) {
    const { done, seen, body } = download(subject, '/digits');
    await done;
    equal([seen, await body()], [{ status: 206, contentRange: 'bytes 2-5/10' }, '2345']);
  },

  async 'a download reports the status of an error page'(subject) {
    const { done, seen } = download(subject, '/missing');
    await done;
    equal(seen.status, 404);
  },

  async 'a download that is cancelled rejects, and keeps what had arrived'(subject) {
    const controller = new AbortController();
    const { done, seen, body } = download(subject, '/stall', {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await rejects(done);
    equal([seen.status, await body()], [206, '23']);
    await rejects(download(subject, '/digits', { signal: controller.signal }).done);
  },

  async 'a download that is cut off rejects'(subject) {
    await rejects(download(subject, '/cut').done);
  },

  async 'the microphone gives mono samples at the rate that it names, until it is closed'({
    platform: { microphone },
  }) {
    equal(await microphone.requestPermission(), true);
    const buffers: { samples: Float32Array; sampleRate: number }[] = [];
    const close = await microphone.open({
      onSamples: (samples, sampleRate) => buffers.push({ samples, sampleRate }),
      onInterrupted() {},
    });
    // It hears 440 Hz at a quarter of full scale. A busy machine can drop samples, so any one clean buffer will do.
    await until(() =>
      buffers.some(({ samples, sampleRate }) => {
        const cycles = samples.filter((sample, i) => i > 0 && sample >= 0 && samples[i - 1]! < 0).length;
        const seconds = samples.length / sampleRate;
        return (
          seconds === 0.1 && Math.abs(cycles / seconds - 440) <= 10 && Math.abs(Math.max(...samples) - 0.25) < 0.02
        );
      }),
    );
    await close();
    const count = buffers.length;
    await sleep(300);
    equal(buffers.length, count);
  },

  async 'a sound plays to its end, also after a recording'(subject) {
    await (
      await subject.platform.microphone.open({ onSamples() {}, onInterrupted() {} })
    )();
    for (const source of [tone(0.3), { url: `${subject.server}/tone.wav` }]) {
      const events = play(subject, source);
      await until(() => events.includes('finished'));
      equal([events[0], events.at(-1)], ['playing', 'finished']);
    }
  },

  async 'a sound pauses and resumes, and is silent once replaced'(subject) {
    const { player } = subject.platform;
    const first = play(subject, tone(30));
    await until(() => first.length === 1 && player.positionMs() > 100);
    player.pause();
    await until(() => first.length === 2);
    player.resume();
    await until(() => first.length === 3);
    const second = play(subject, tone(0.3));
    await until(() => second.includes('finished'));
    equal([first, second[0]], [['playing', 'paused', 'playing'], 'playing']);
    player.stop();
  },

  async 'a sound that is not there fails'(subject) {
    const events = play(subject, { url: `${subject.server}/missing` });
    await until(() => events.length > 0);
    equal(events[0], 'failed');
    subject.platform.player.stop();
  },

  async 'a schedule of notifications replaces the one before'({ platform: { notifier }, shownNotifications }) {
    equal([await notifier.requestPermission(), await notifier.isPermitted()], [true, true]);
    const soon = (body: string, ms: number) => ({ at: Date.now() + ms, title: 'Revision', body });
    await notifier.schedule([soon('old', 300)]);
    await notifier.schedule([soon('new', 600), soon('in two months', 60 * 86_400_000)]);
    await until(() => shownNotifications().length > 0);
    equal(shownNotifications(), ['new']);
    await notifier.schedule([]);
  },

  async 'the words model loads from a downloaded file and runs'(subject) {
    const { platform } = subject;
    const destination = 'models/words.onnx';
    await download(subject, '/words.onnx', { firstByte: 0, lastByte: 1e9, destination }).done;
    const session = await platform.openModel(destination);
    const { chunkSamples } = await session.describe();
    const sum = (values: Float32Array) => values.reduce((a, b) => a + b, 0);
    // The audio is a view into a larger buffer, which the phones' binding would read from its start.
    async function twoChunks(padding: number) {
      const run = session.begin();
      const audio = new Float32Array(padding + chunkSamples).fill(0.5, 0, padding).subarray(padding);
      return [sum(await run(audio)), sum(await run(audio))];
    }
    const [first, second] = await twoChunks(0);
    // The second chunk is heard after the first, and a new recording after neither.
    equal([first < 0, second !== first, await twoChunks(100)], [true, true, [first, second]]);
    await session.release();
  },

  async 'a file that is not a model is refused'({ platform }) {
    await platform.files.append('models/text.onnx', new Uint8Array(100).fill(65));
    await rejects(platform.openModel('models/text.onnx'));
  },
};

import { Take } from '../grading';
import type { MediaSource, Models } from '../media';
import { Failure, failureCode, storageFailure, type FailureCode } from '../platform/failure';
import type { Platform, Sound } from '../platform/types';
import { reciterOf, type Speaker } from '../playback';
import { wholeSurah } from '../quran';
import { SAMPLE_RATE, type Recogniser } from '../recognition';
import { meterLevel, startCapture } from '../recording/capture';
import { loadWordsModel } from '../recording/engine';
import { pcmWav } from '../recording/wav';
import type { Household } from '../storage';
import type { Reminders } from './reminders';

/** Playback follows the microphone, since on iOS recording is what can leave the app silent. */
export const CHECKS = ['microphone', 'playback', 'reference', 'model', 'speed', 'storage', 'notifications'] as const;
export type Check = (typeof CHECKS)[number];

export type Finding =
  | { passed: true; note: Check; figures?: Record<string, number> }
  | { passed: false; note: 'silent' | 'cutShort' | 'slow' | 'notPermitted'; figures?: Record<string, number> }
  /** `cause` is the library's own message, for the report. */
  | { passed: false; failure: FailureCode; cause: string };

const VOICE_SAMPLES = 3 * SAMPLE_RATE;
const SPEED_SECONDS = 10;
/** On the level meter's scale: 54 dB below full. */
const FAINTEST_VOICE = 0.1;
const STALL_MS = 15_000;
const TRIAL_FILE = 'models/self-check';
/** The worked example of the SHA-256 standard: "abc". */
const TRIAL_BYTES = Uint8Array.of(97, 98, 99);
const TRIAL_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const secondsSince = (start: number) => Math.round((performance.now() - start) / 10) / 100;
const tone = () => new Float32Array(SAMPLE_RATE).map((_, i) => 0.2 * Math.sin((2 * Math.PI * 440 * i) / SAMPLE_RATE));
const causeOf = (error: unknown): string =>
  error instanceof Error ? [error.message, error.cause && causeOf(error.cause)].filter(Boolean).join(' ') : `${error}`;

export interface SelfCheckTools {
  platform: Platform;
  household: Household;
  models: Models;
  reminders: Reminders;
  source: MediaSource;
  speaker: Speaker;
}

export interface SelfCheckRequest {
  notification: { title: string; body: string };
  signal: AbortSignal;
  onFinding(check: Check, finding: Finding): void;
}

/** Tries each part of the device that the app needs, in turn. It never rejects, and it keeps no audio. */
export async function runSelfCheck(tools: SelfCheckTools, request: SelfCheckRequest): Promise<void> {
  const trial = new Trial(tools, request);
  const silence = () => tools.speaker.silence();
  silence();
  request.signal.addEventListener('abort', silence);
  for (const check of CHECKS) {
    const finding = await trial[check]().catch((error: unknown): Finding => ({
      passed: false,
      failure: failureCode(error),
      cause: causeOf(error),
    }));
    if (request.signal.aborted) break;
    request.onFinding(check, finding);
  }
  request.signal.removeEventListener('abort', silence);
  await trial.release();
}

class Trial {
  /** A tone, until the microphone has heard something. */
  private sound = tone();
  private recogniser: Promise<Recogniser> | undefined;

  constructor(
    private readonly tools: SelfCheckTools,
    private readonly request: SelfCheckRequest,
  ) {}

  async microphone(): Promise<Finding> {
    const { microphone } = this.tools.platform;
    const { signal } = this.request;
    if (!(await microphone.requestPermission())) throw new Failure('microphone-denied', 'Permission was refused.');
    const voice = new Float32Array(VOICE_SAMPLES);
    let [heard, loudest] = [0, 0];
    let end = () => {};
    const ended = new Promise<void>((resolve) => (end = resolve));
    const capture = await startCapture(microphone, {
      onInterrupted: end,
      onSamples(samples) {
        const part = samples.subarray(0, VOICE_SAMPLES - heard);
        voice.set(part, heard);
        heard += part.length;
        loudest = Math.max(loudest, meterLevel(part));
        if (heard === VOICE_SAMPLES || signal.aborted) end();
      },
    });
    await ended;
    await capture.close();

    const figures = { seconds: heard / SAMPLE_RATE, level: Math.round(100 * loudest) };
    if (heard < VOICE_SAMPLES) return { passed: false, note: 'cutShort', figures };
    if (loudest < FAINTEST_VOICE) return { passed: false, note: 'silent', figures };
    // iOS records with no gain, so its voice would be too faint to judge the loudspeaker by.
    const peak = voice.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
    this.sound = voice.map((sample) => sample * Math.min(20, 0.7 / peak));
    return { passed: true, note: 'microphone', figures };
  }

  async playback(): Promise<Finding> {
    const ending = await this.play({ wav: pcmWav(this.sound) });
    if (ending !== 'finished') throw new Error(`The player ${ending}.`);
    return { passed: true, note: 'playback' };
  }

  async reference(): Promise<Finding> {
    const { source, platform, household } = this.tools;
    // A new address each time, so that no cache can answer for the server.
    const url = `${source.ayahAudioUrl({ surah: 112, ayah: 1 }, reciterOf(household.library.settings))}?check=${Date.now()}`;
    const ending = await this.play({ url });
    if (ending === 'finished') return { passed: true, note: 'reference' };
    throw new Failure((await platform.device.isOnline()) ? 'server' : 'offline', `The player ${ending} on ${url}`);
  }

  async model(): Promise<Finding> {
    const start = performance.now();
    await this.loadModel();
    return { passed: true, note: 'model', figures: { seconds: secondsSince(start) } };
  }

  async speed(): Promise<Finding> {
    const recogniser = await this.loadModel();
    const { sound } = this;
    const audio = new Float32Array(SPEED_SECONDS * SAMPLE_RATE).map((_, i) => sound[i % sound.length] ?? 0);
    const start = performance.now();
    const take = new Take(recogniser, wholeSurah(1));
    await take.hear(audio);
    await take.finish();
    const figures = { audio: SPEED_SECONDS, seconds: secondsSince(start) };
    return figures.seconds < SPEED_SECONDS
      ? { passed: true, note: 'speed', figures }
      : { passed: false, note: 'slow', figures };
  }

  async storage(): Promise<Finding> {
    const { household, platform } = this.tools;
    const { files } = platform;
    try {
      await files.remove(TRIAL_FILE);
      for (const part of [TRIAL_BYTES.slice(0, 1), TRIAL_BYTES.slice(1)]) await files.append(TRIAL_FILE, part);
      const [tail, sha256] = [await files.read(TRIAL_FILE, 1, 2), await files.sha256(TRIAL_FILE)];
      await files.remove(TRIAL_FILE);
      if (tail.join() !== TRIAL_BYTES.slice(1).join() || sha256 !== TRIAL_SHA256) {
        throw new Error('A file did not read back as it was written.');
      }
      const id = platform.newId();
      await household.writeState('self-check', id);
      if ((await household.readState('self-check')) !== id) throw new Error('The database lost what was written.');
      return { passed: true, note: 'storage', figures: { freeBytes: await files.freeBytes() } };
    } catch (error) {
      throw storageFailure(error);
    }
  }

  async notifications(): Promise<Finding> {
    const isSent = await this.tools.reminders.sendTrial(this.request.notification);
    return isSent ? { passed: true, note: 'notifications' } : { passed: false, note: 'notPermitted' };
  }

  async release(): Promise<void> {
    await this.recogniser?.then(({ session }) => session.release()).catch(() => undefined);
  }

  /** A copy of its own, so that the time is that of a real load even after a recitation. */
  private async loadModel(): Promise<Recogniser> {
    const file = this.tools.models.installedFile('words');
    if (!file) throw new Failure('model-missing', 'No model is installed.');
    this.recogniser ??= loadWordsModel(this.tools.platform.openModel, file).then(({ recogniser }) => recogniser);
    return this.recogniser;
  }

  private async play(source: Sound['source']): Promise<string> {
    const ending = await this.tools.speaker.playToEnd(source, STALL_MS).ended;
    return ending === 'displaced' ? 'was interrupted' : ending === 'blocked' ? 'was not allowed to start' : ending;
  }
}

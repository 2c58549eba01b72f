import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { microphoneTone } from '../support/contract-routes';

const TICK_MS = 10;

class SharedObject extends EventEmitter {
  override addListener(event: string, listener: (...args: never[]) => void) {
    this.on(event, listener);
    return { remove: () => this.off(event, listener) } as never;
  }
}

/** expo-audio 57, after its AudioStream, AudioPlayer and AudioModule in Kotlin and Swift. */
export function fakeAudio(os: string) {
  const phone = {
    category: 'soloAmbient',
    isPermitted: true,
    isMicrophoneBusy: false,
    openStreams: 0,
    /** The types of the foreground service, while it runs. */
    service: null as string[] | null,
    /** What is left to say, at 16 kHz. Without it the microphone hears a tone. */
    voice: null as Float32Array | null,
    lockScreen: null as object | null,
    /** How long the loudspeaker has sounded for. */
    heardMs: 0,
    isPlaying: () => false,
    /** Begins a phone call, and gives the function that ends it. */
    call: () => () => {},
  };

  /** The worst that the source allows: never the rate asked for, and on iOS two channels laid end to end. */
  class AudioStream extends SharedObject {
    private timer?: NodeJS.Timeout;

    constructor({ encoding }: { encoding: string }) {
      super();
      assert.equal(encoding, 'float32');
      phone.openStreams++;
    }

    async start() {
      if (os === 'ios') phone.category = 'playAndRecord';
      if (phone.isMicrophoneBusy) throw new Error('The microphone is held by another app');
      this.timer = setInterval(() => this.send(), TICK_MS);
    }

    stop() {
      clearInterval(this.timer);
      // Android's capture loop posts one more buffer.
      if (os === 'android') setTimeout(() => this.send(), TICK_MS);
    }

    release = () => void phone.openStreams--;

    private send() {
      if (phone.voice) {
        // Once all has been said it sends only a trickle, so that a slow machine does not make a long take.
        const data = phone.voice.length > 0 ? phone.voice.slice(0, 1600) : Float32Array.of(1e-4);
        phone.voice = phone.voice.subarray(data.length);
        return void this.emit('audioStreamBuffer', { data: data.buffer, sampleRate: 16000, channels: 1 });
      }
      const [sampleRate, channels] = os === 'ios' ? [48000, 2] : [44100, 1];
      const data = new Float32Array((sampleRate / 10) * channels);
      data.set(microphoneTone(sampleRate / 10, sampleRate));
      this.emit('audioStreamBuffer', { data: data.buffer, sampleRate, channels });
    }
  }

  class AudioPlayer extends SharedObject {
    private item: { msLeft: number | null; error?: string } | null = null;
    private wantsToPlay = false;
    private rate = 1;
    muted = false;
    currentTime = 0;

    constructor() {
      super();
      setInterval(() => this.tick(), TICK_MS).unref();
      phone.isPlaying = () => this.wantsToPlay;
      // Both modules note which players were playing, and nothing that the app does clears that note.
      phone.call = () => {
        const wasPlaying = this.wantsToPlay;
        this.pause();
        return () => void (wasPlaying && this.play());
      };
    }

    replace({ uri }: { uri: string }) {
      const item: typeof this.item = (this.item = { msLeft: null });
      this.currentTime = 0;
      const length = uri.startsWith('file:')
        ? Promise.resolve(readFileSync(new URL(uri)).length)
        : fetch(uri).then(async (response) => (assert.ok(response.ok), (await response.arrayBuffer()).byteLength));
      // Errors are never thrown. They come as a status.
      length.then(
        (bytes) => (item.msLeft = bytes / 32),
        () => (item.error = 'Source error'),
      );
      this.status({ timeControlStatus: 'paused' });
    }

    play = () => void (this.wantsToPlay = true);
    setPlaybackRate = (rate: number) => void (this.rate = rate);
    setActiveForLockScreen = (active: boolean, metadata: object) => void (phone.lockScreen = active ? metadata : null);
    updateLockScreenMetadata = (metadata: object) => void (phone.lockScreen &&= metadata);

    pause() {
      if (this.wantsToPlay) this.status({ timeControlStatus: 'paused' });
      this.wantsToPlay = false;
    }

    private tick() {
      const { item } = this;
      if (!item || !this.wantsToPlay) return;
      if (item.error) {
        this.item = null;
        this.status({ error: item.error });
      } else if (item.msLeft === null) {
        const waiting =
          os === 'android'
            ? { playing: true, timeControlStatus: 'playing' }
            : { timeControlStatus: 'waitingToPlayAtSpecifiedRate' };
        this.status({ isBuffering: true, ...waiting });
      } else {
        const didJustFinish = (item.msLeft -= TICK_MS * this.rate) <= 0;
        this.currentTime += (TICK_MS * this.rate) / 1000;
        if (!this.muted) phone.heardMs += TICK_MS;
        if (didJustFinish) this.item = null;
        this.status({
          playing: !didJustFinish,
          didJustFinish,
          timeControlStatus: didJustFinish ? 'paused' : 'playing',
        });
      }
    }

    private status(change: object) {
      const status = { playing: false, isBuffering: false, didJustFinish: false, error: null, ...change };
      setImmediate(() => this.emit('playbackStatusUpdate', status));
    }
  }

  const permission = async () => ({ granted: phone.isPermitted });
  return {
    phone,
    /** react-native-background-actions: the task starts a moment after the call, and the service ends with it. */
    backgroundActions: {
      async start(task: () => Promise<void>, options: { foregroundServiceType: string[] }) {
        phone.service = options.foregroundServiceType;
        setImmediate(() => task().then(() => (phone.service = null)));
      },
    },
    AudioModule: { AudioStream },
    createAudioPlayer: () => new AudioPlayer(),
    getRecordingPermissionsAsync: permission,
    requestRecordingPermissionsAsync: permission,
    setAudioModeAsync: async (mode: { playsInSilentMode?: boolean }) =>
      void (phone.category = mode.playsInSilentMode ? 'playback' : 'ambient'),
  };
}

import type { Player, PlayerEvent, Sound } from '../../src/platform/types';
import { formatPassage } from '../../src/quran';
import type { SittingRunner } from '../../src/recording';
import { assembleServices, type Services } from '../../src/services/assemble';
import type { Turn } from '../../src/sitting';
import { openPhone } from '../platform/phone';
import { FakeDevice, FakeMicrophone } from '../platform/support/device';
import { decode, joinAudio, quiet, RATE } from '../support';
import { serveMedia } from '../support/server';
import { tempFile } from '../support/temp';
import { turnsOf } from './driven';

const BUFFER = RATE / 10;
const NOISE = quiet(0.1);
/** Between the player's clock and the microphone's. */
const LATENCY_BUFFERS = 2;

/** A loudspeaker beside the microphone, which hears it as loud as the reciter. */
class Loudspeaker implements Player {
  readonly played: string[] = [];
  private readonly onItsWay = Array.from({ length: LATENCY_BUFFERS }, () => new Float32Array());
  sound: { left: Float32Array; onEvent(event: PlayerEvent): void } | null = null;

  play({ source }: Sound, onEvent: (event: PlayerEvent) => void) {
    const [[kind, bytes]] = Object.entries(source);
    this.played.push(kind === 'mp3' ? 'words' : 'tone');
    this.sound = { left: decode(tempFile(`sound.${kind}`, bytes)), onEvent };
    onEvent('playing');
  }

  stop = () => void (this.sound = null);

  nextBuffer(): Float32Array {
    const { sound } = this;
    this.onItsWay.push(sound?.left.subarray(0, BUFFER) ?? new Float32Array());
    if (sound && (sound.left = sound.left.subarray(BUFFER)).length === 0) {
      this.sound = null;
      sound.onEvent('finished');
    }
    return this.onItsWay.shift();
  }
}

/**
 * The real services, model, database and media server, in a room where time passes only as fast as the app keeps up.
 * The microphone's buffers are its only clock, as on a phone with the screen off. One room a process.
 */
export async function openRoom() {
  const server = await serveMedia();
  const [microphone, device, loudspeaker] = [new FakeMicrophone(), new FakeDevice(), new Loudspeaker()];
  Object.assign(microphone, { runInBackground: async () => () => undefined });
  const platform = {
    ...(await openPhone('android')).platform,
    microphone,
    device,
    player: loudspeaker,
    mediaUrl: server.url,
  };
  const feedback = {
    notice: { title: '', text: '' },
    vibrate() {},
    announce() {},
    onFailure: (error) => Promise.reject(error),
  };
  // Empty buffers, so that a long wait for the app is not taken for a microphone that has died.
  setInterval(() => microphone.listener?.onSamples(new Float32Array(), RATE), 200).unref();
  let pending = 0;
  const counted = <T>(work: Promise<T>) => (pending++, work.finally(() => pending--));

  async function assemble(): Promise<Services> {
    const services = await assembleServices(platform);
    const { engine } = services.sittings['tools'];
    const follow = engine.follow;
    engine.follow = async (...request) => {
      const hearing = await counted(follow(...request));
      return { ...hearing, hear: (samples) => counted(hearing.hear(samples)) };
    };
    const fetchAhead = services.referenceAudio.fetchAhead.bind(services.referenceAudio);
    services.referenceAudio.fetchAhead = (ayahs) => counted(fetchAhead(ayahs));
    return services;
  }

  const isWorking = ({ take, sound, phase } = room.runner.state) =>
    pending > 0 || (take?.end && phase.name === 'running') || (sound && !loudspeaker.sound);

  async function idle() {
    do await new Promise((resolve) => setImmediate(resolve));
    while (isWorking());
  }

  const room = {
    platform,
    microphone,
    device,
    loudspeaker,
    services: await assemble(),
    runner: null as SittingRunner,
    close: server.close,

    /** A new user, with the model still there. */
    async reset(settings = {}) {
      await room.services.sittings.close();
      // The last sitting's closing tone sounds once its microphone has closed.
      await room.runner?.['closing'];
      await room.services.household.eraseAll();
      await room.services.library.updateSettings(settings);
      device.setOnline(true);
      loudspeaker.played.length = 0;
    },
    async begin(...turns: (Turn | string)[]) {
      room.runner = await room.services.sittings.open(turnsOf(turns), feedback);
      await room.start();
    },
    async start() {
      room.runner.send({ type: 'start' });
      while (room.runner.state.phase.name === 'countdown') await room.wait(0.1);
    },
    async say(voice: Float32Array) {
      for (let at = 0; at < voice.length; at += BUFFER) {
        const sound = loudspeaker.nextBuffer();
        microphone.say(voice.subarray(at, at + BUFFER).map((sample, i) => sample + (sound[i] ?? 0)));
        await idle();
      }
    },
    wait: (seconds: number) => room.say(joinAudio(...Array(Math.round(seconds * 10)).fill(NOISE))),
    async waitWhile(condition: () => unknown) {
      for (let left = 1200; condition() && room.runner.state.phase.name === 'running'; left--) {
        if (left === 0) throw new Error(`This went on for two minutes: ${condition}`);
        await room.wait(0.1);
      }
    },
    async stop() {
      room.runner.send({ type: 'stop' });
      return room.runner.settled();
    },
    /** The app dies with what has reached the disk, and the user opens the sitting again. */
    async crash() {
      const { runner, services } = room;
      Object.assign(runner['microphone'], { isClosing: true });
      await (await runner['microphone']['capture']).close();
      await (await runner['take']['file'])?.close();
      await services.household.close();
      room.services = await assemble();
      const { sittings } = await room.services.sittings.unfinished();
      room.runner = await room.services.sittings.reopen(sittings[0].id, feedback);
      return room.runner.settled();
    },
    parts: () => room.services.library.sittings.parts(room.runner.id),
    /** Each part's passage, followed by its mistakes. */
    async results() {
      return (await room.parts()).flatMap(({ passage, grade }) => [
        formatPassage(passage),
        ...grade.marks.filter(({ type }) => type !== 'ok').map((mark) => `${mark.type} ${mark.ayah}:${mark.wordIndex}`),
      ]);
    },
  };
  await room.services.models.download('words');
  return room;
}

export type Room = Awaited<ReturnType<typeof openRoom>>;

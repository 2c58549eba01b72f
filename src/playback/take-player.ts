import type { JudgedMark } from '../grading/types';
import { Emitter } from '../platform/emitter';
import type { FileStore, Sound } from '../platform/types';
import type { Recitation } from '../storage';
import { ownClip } from './own-clip';
import type { SoundControls, Speaker } from './speaker';

/** No player reads the recordings' format, so they are decoded a clip at a time, with each cut at a breath. */
const CLIP_MS = { least: 4000, most: 16_000 };
const STALL_MS = 8000;
const FOLLOW_MS = 100;

export type Part = Pick<Recitation, 'id' | 'durationMs' | 'hasAudio'> & { grade: { marks: readonly JudgedMark[] } };

interface Clip {
  part: number;
  startMs: number;
  endMs: number;
}

/** The word is null until the part's first has been reached. */
interface PlayingPlace {
  part: number;
  word: JudgedMark | null;
}

const inTimeOrder = ({ grade }: Part) =>
  grade.marks
    .flatMap((mark) => {
      const { segStartMs: startMs, segEndMs: endMs } = mark;
      return startMs === null || endMs === null || mark.added ? [] : [{ mark, startMs, endMs }];
    })
    .sort((a, b) => a.startMs - b.startMs);

/** Covers the parts' audio from a moment on, with no gap. */
function clipsOf(parts: readonly Part[], from = { part: 0, ms: 0 }): Clip[] {
  return parts.flatMap((recitation, part) => {
    if (part < from.part || !recitation.hasAudio) return [];
    const gaps = inTimeOrder(recitation).map(({ startMs }, index, words) => {
      const before = words[index - 1]?.endMs ?? 0;
      return { middleMs: (before + startMs) / 2, lengthMs: startMs - before };
    });
    const clips: Clip[] = [];
    for (let startMs = part === from.part ? from.ms : 0; startMs < recitation.durationMs;) {
      const [soonest, latest] = [startMs + CLIP_MS.least, startMs + CLIP_MS.most];
      const [widest] = gaps
        .filter(({ middleMs }) => middleMs >= soonest && middleMs <= latest)
        .sort((a, b) => b.lengthMs - a.lengthMs || b.middleMs - a.middleMs);
      const endMs = latest >= recitation.durationMs ? recitation.durationMs : (widest?.middleMs ?? latest);
      clips.push({ part, startMs, endMs });
      startMs = endMs;
    }
    return clips;
  });
}

/** Plays the user's own recitation through all its parts, and says which word it has reached. */
export class TakePlayer {
  private readonly changes = new Emitter();
  private sound: SoundControls | null = null;
  private generation = 0;
  readonly subscribe = this.changes.subscribe;
  /** Null when it is not playing. */
  place: PlayingPlace | null = null;

  constructor(
    private readonly speaker: Speaker,
    private readonly files: FileStore,
  ) {}

  /** Resolves at the end, or when it is stopped. Rejects if the audio has gone. */
  play(parts: readonly Part[], lockScreen: Sound['lockScreen'], from?: { part: number; ms: number }): Promise<void> {
    return this.playClips(parts, clipsOf(parts, from), lockScreen);
  }

  async playClips(parts: readonly Part[], clips: readonly Clip[], lockScreen?: Sound['lockScreen']): Promise<void> {
    this.stop();
    const { generation } = this;
    const decode = (clip: Clip | undefined) => {
      const decoding = clip && ownClip(this.files, parts[clip.part]!.id, clip.startMs, clip.endMs);
      decoding?.catch(() => undefined);
      return decoding;
    };
    try {
      let next = decode(clips[0]);
      for (const [index, clip] of clips.entries()) {
        if (this.place?.part !== clip.part) this.show({ part: clip.part, word: null });
        const wav = await next;
        if (!wav || generation !== this.generation) return;
        const playing = this.playClip({ source: { wav }, speed: 1, lockScreen }, clip, parts[clip.part]!);
        next = decode(clips[index + 1]);
        if (!(await playing) || generation !== this.generation) return;
      }
    } finally {
      if (generation === this.generation) this.show(null);
    }
  }

  stop(): void {
    this.generation++;
    this.sound?.stop();
    this.show(null);
  }

  private playClip(sound: Sound, { part, startMs }: Clip, recitation: Part): Promise<boolean> {
    const words = inTimeOrder(recitation);
    const following = setInterval(() => {
      const ms = startMs + (this.sound?.positionMs() ?? 0);
      const word = words.findLast((each) => each.startMs <= ms)?.mark;
      if (word && word !== this.place?.word) this.show({ part, word });
    }, FOLLOW_MS);
    return new Promise((resolve) => {
      this.sound = this.speaker.play(sound, STALL_MS, (event) => {
        if (event === 'waiting' || event === 'playing' || event === 'paused') return;
        clearInterval(following);
        resolve(event === 'finished');
      });
    });
  }

  private show(place: PlayingPlace | null): void {
    this.place = place;
    this.changes.emit();
  }
}

import {
  indexOfAyah,
  MAX_PASSAGE_AYAHS,
  passageAt,
  sameAyah,
  TOTAL_AYAHS,
  type AyahRef,
  type Passage,
} from '../../quran';
import type { Frame, Recogniser } from '../../recognition';
import type { Judged } from '../caution';
import type { Evidence } from '../evidence';
import { Listener } from '../listener';
import { scriptFor } from '../script';
import type { Live } from '../take';
import { Finder, type Start } from './finder';
import { recitedPart } from './recited-part';

/** Places are offered while the reciter goes on only if they are few enough to choose from at a glance. */
const MOST_OFFERED = 5;
/** Replay reports as often as a live take does, or words would pass unreported between a guess and a verdict. */
const REPLAY_FRAMES = 12;

export interface OpenTakeOptions extends Partial<Live> {
  /** When the places that fit what was said change: two to five, the likeliest first, or none. */
  onCandidates?(ayahs: AyahRef[]): void;
  /** Once, before any progress: the longest passage that starts at the place. */
  onPlace?(passage: Passage): void;
}

/** Frames in, evidence out, with no passage given: find the place, then listen from there. */
export class OpenListener {
  private readonly model: Pick<Recogniser, 'vocabulary' | 'frameMs'>;
  private readonly options: OpenTakeOptions;
  private stage: Finder | Listener;
  private offered: Start[] = [];
  private trim = (evidence: Evidence) => evidence;

  constructor(model: Pick<Recogniser, 'vocabulary' | 'frameMs'>, options: OpenTakeOptions = {}) {
    this.model = model;
    this.options = options;
    this.stage = new Finder(model);
  }

  hear(frame: Frame): void {
    this.stage.hear(frame);
  }

  /** Call it after each chunk of frames. */
  report(): void {
    if (this.stage instanceof Finder) {
      const { starts, settled } = this.stage.search();
      if (settled) this.follow(starts[0]!);
      else this.offer(starts.length > 1 && starts.length <= MOST_OFFERED ? starts : []);
    } else this.options.onProgress?.(this.stage.progress(this.options.mode ?? 'medium'));
  }

  /** Does nothing once the place is known. */
  choose(ayah: AyahRef): void {
    if (!(this.stage instanceof Finder)) return;
    const known = [...this.offered, ...this.stage.search(true).starts];
    this.follow({ ayah, frame: known.find((start) => sameAyah(start.ayah, ayah))?.frame ?? 0 });
  }

  /** After the last frame: the places that still fit, the likeliest first. None once the place is known. */
  undecided(): AyahRef[] {
    return this.stage instanceof Finder ? this.stage.search(true).starts.map(({ ayah }) => ayah) : [];
  }

  /** Null if no place fits. */
  finish(): Evidence | null {
    const [likeliest] = this.undecided();
    if (likeliest) this.choose(likeliest);
    return this.stage instanceof Listener ? this.trim(this.stage.finish()) : null;
  }

  private offer(starts: Start[]): void {
    const key = (list: Start[]) => list.map(({ ayah }) => indexOfAyah(ayah)).join();
    const hasChanged = key(starts) !== key(this.offered);
    this.offered = starts;
    if (hasChanged) this.options.onCandidates?.(starts.map(({ ayah }) => ayah));
  }

  private follow({ ayah, frame }: Start): void {
    const { first, frames } = (this.stage as Finder).framesFrom(frame);
    const startIndex = indexOfAyah(ayah);
    const passage = passageAt({ startIndex, endIndex: Math.min(startIndex + MAX_PASSAGE_AYAHS, TOTAL_AYAHS) - 1 });
    const script = scriptFor(passage);
    const findings: Judged[] = [];
    const onJudged = (judged: Judged) => findings.push(judged);
    this.stage = new Listener(passage, this.model, { script, firstFrame: first, openEnded: true, onJudged });
    this.trim = (evidence) => recitedPart(evidence, script, findings, (at) => (first + at) * this.model.frameMs);
    this.offer([]);
    this.options.onPlace?.(passage);
    for (const [i, each] of frames.entries()) {
      this.hear(each);
      if ((frames.length - 1 - i) % REPLAY_FRAMES === 0) this.report();
    }
  }
}

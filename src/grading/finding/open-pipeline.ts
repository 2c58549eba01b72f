import {
  indexOfAyah,
  inPassage,
  MAX_PASSAGE_AYAHS,
  passageAt,
  sameAyah,
  TOTAL_AYAHS,
  type AyahRef,
  type Passage,
} from '../../quran';
import type { Frame } from '../../recognition';
import type { Evidence } from '../evidence/evidence';
import { Pipeline, type Model } from '../pipeline';
import { hearAgain } from '../rescore/second-opinion';
import { SlidingWindow } from '../sliding-window';
import type { Live } from '../take';
import { transcriptFor } from '../transcript';
import { Continuity } from './continuity';
import { Finder, REMEMBERED_MS, type Start } from './finder';
import { recitedPart } from './recited-part';

/** Places are offered while the reciter goes on only if they are few enough to choose from at a glance. */
const MAX_OFFERED = 5;
/** Frames between progress reports when kept frames are replayed. With more, some words would never be reported. */
const REPLAY_FRAMES = 12;
/** After this many words that do not follow on, another passage is looked for. */
const STRAY_WORDS = 3;

export interface OpenTakeOptions extends Partial<Live> {
  /** The most ayahs in one passage. What is recited beyond them is the next passage. */
  maxAyahs?: number;
  /** When the places that fit the first words change: two to five, the likeliest first, or none. */
  onCandidates?(ayahs: AyahRef[]): void;
  /** Before any progress in each passage: the longest passage that starts at its place. */
  onPlace?(passage: Passage): void;
}

/** Frames in, evidence out, with no passage given: find the place, listen from there, and look again if the reciter leaves. */
export class OpenPipeline {
  private readonly model: Model;
  private readonly options: OpenTakeOptions;
  private readonly frames: SlidingWindow<Frame>;
  private readonly finished: Evidence[] = [];
  /** The finder and the current pipeline have both been given every frame before `heard`. */
  private finder: Finder | undefined;
  private heard = 0;
  private current: { passage: Passage; firstFrame: number; pipeline: Pipeline; continuity: Continuity } | undefined;
  private offered: Start[] = [];
  private chosen: Start | undefined;

  constructor(model: Model, options: OpenTakeOptions = {}) {
    this.model = model;
    this.options = options;
    this.frames = new SlidingWindow(REMEMBERED_MS / model.frameMs);
    this.finder = new Finder(model);
  }

  hear(frame: Frame): void {
    this.frames.push(frame);
  }

  /** Await it after each chunk of frames. */
  async report(): Promise<void> {
    while (this.chosen || this.heard < this.frames.length) {
      if (this.chosen) await this.follow(this.chosen);
      for (const frame of this.frames.slice(this.heard, this.heard + REPLAY_FRAMES)) {
        this.finder?.hear(frame);
        this.current?.pipeline.hear(frame);
        this.heard++;
      }
      await this.current?.pipeline.getSecondOpinions();
      if (this.current) this.options.onProgress?.(this.current.pipeline.progress(this.options.mode ?? 'medium'));
      this.chosen ??= this.nextPlace(false);
    }
  }

  /** Does nothing once the first place is known. */
  choose(ayah: AyahRef): void {
    if (this.current) return;
    const known = [...this.offered, ...this.finder!.search(true).starts];
    this.chosen = { ayah, frame: known.find((start) => sameAyah(start.ayah, ayah))?.frame ?? 0 };
  }

  /** After the last frame: a short take that has no place yet is heard again, by the second network. */
  async searchAgain(): Promise<void> {
    if (this.current || this.chosen || this.undecided().length > 0) return;
    const heard = await hearAgain(this.model, this.frames.slice(0));
    if (!heard) return;
    this.finder = new Finder(this.model);
    for (const logProbs of heard) this.finder.hear({ logProbs });
  }

  /** After the last frame: the places that still fit, the likeliest first. None once the first place is known. */
  undecided(): AyahRef[] {
    return this.current || this.chosen ? [] : this.finder!.search(true).starts.map(({ ayah }) => ayah);
  }

  /** The evidence of each passage. */
  async finish(): Promise<Evidence[]> {
    do {
      await this.report();
      this.current?.pipeline.end();
      this.chosen = this.nextPlace(true);
    } while (this.chosen);
    await this.close(Infinity);
    return this.finished;
  }

  private nextPlace(ended: boolean): Start | undefined {
    const { current } = this;
    if (!current) {
      const { starts, settled } = this.finder!.search(ended);
      if (!settled && !ended) this.offer(starts.length > 1 && starts.length <= MAX_OFFERED ? starts : []);
      return settled || ended ? starts[0] : undefined;
    }
    const { continuity, passage, firstFrame } = current;
    if (continuity.strayWords < STRAY_WORDS) return (this.finder = undefined);
    if (!this.finder) {
      const from = Math.max(this.frames.first, firstFrame + continuity.lastFrame + 1);
      this.finder = new Finder(this.model, from);
      for (const [i, frame] of this.frames.slice(from, this.heard).entries()) {
        this.finder.hear(frame);
        // A basmala is set aside only if a search meets it before the ayah that follows.
        if (i % REPLAY_FRAMES === 0) this.finder.search();
      }
    }
    const { starts, settled, isSure } = this.finder.search(ended);
    if (!settled && !(ended && isSure)) return undefined;
    const isSamePassage = starts.some(({ ayah }) => inPassage(passage, ayah) && !continuity.leaves(ayah));
    if (!isSamePassage && starts[0]!.frame > firstFrame) return starts[0];
    this.finder = new Finder(this.model, this.heard);
    return undefined;
  }

  private offer(starts: Start[]): void {
    const key = (list: Start[]) => list.map(({ ayah }) => indexOfAyah(ayah)).join();
    const hasChanged = key(starts) !== key(this.offered);
    this.offered = starts;
    if (hasChanged) this.options.onCandidates?.(starts.map(({ ayah }) => ayah));
  }

  /** Ends the passage that is being followed, at a frame of the take. */
  private async close(frame: number): Promise<void> {
    if (!this.current) return;
    const { pipeline, firstFrame } = this.current;
    pipeline.end();
    await pipeline.getSecondOpinions();
    this.finished.push(
      recitedPart(
        pipeline,
        pipeline.slots.filter((slot) => firstFrame + slot.firstFrame < frame),
      ),
    );
  }

  private async follow({ ayah, frame }: Start): Promise<void> {
    await this.close(frame);
    const startIndex = indexOfAyah(ayah);
    const endIndex = Math.min(startIndex + (this.options.maxAyahs ?? MAX_PASSAGE_AYAHS), TOTAL_AYAHS) - 1;
    const passage = passageAt({ startIndex, endIndex });
    const transcript = transcriptFor(passage);
    const continuity = new Continuity(transcript);
    const pipeline = new Pipeline(passage, this.model, {
      transcript,
      openEnded: true,
      onSegment: (segment) => continuity.add(segment),
    });
    this.heard = Math.max(frame, this.frames.first);
    this.current = { passage, firstFrame: this.heard, pipeline, continuity };
    this.finder = this.chosen = undefined;
    this.offer([]);
    this.options.onPlace?.(passage);
  }
}

import type { Passage } from '../quran';
import type { Frame, Recogniser } from '../recognition';
import { Aligner, type Segment } from './align/aligner';
import { isWord, SlotBuilder } from './align/slots';
import { SilenceTimer } from './align/timing';
import { calibrate } from './calibrate/calibrate';
import type { Evidence, Span } from './evidence/evidence';
import { gather } from './evidence/gather';
import type { CalibratedSlot } from './evidence/passes';
import { placing } from './finding/placing';
import { LiveReport } from './live-report';
import { LevelGate } from './near-voice';
import type { HeardFrame } from './posteriors';
import { Rescorer, type ScoredSlot, type Stretch } from './rescore/rescorer';
import { addSecondOpinion } from './rescore/second-opinion';
import { SlidingWindow } from './sliding-window';
import { transcriptFor, type Transcript } from './transcript';
import type { Mode, Progress } from './types';

export type Model = Pick<Recogniser, 'vocabulary' | 'frameMs' | 'version' | 'second'>;

export interface PipelineOptions {
  /** The reciter may stop after any ayah. */
  openEnded?: boolean;
  /** In place of the passage's own: for a phrase, or to plant a change in what is expected. */
  transcript?: Transcript;
  onSegment?(segment: Segment): void;
  /** For fitting the calibration. A slot's margins are whole once `getSecondOpinions` has run. */
  onScored?(slot: ScoredSlot): void;
  /** For fitting too: every doubted word gets a second opinion. */
  asksAboutAll?: boolean;
}

/** The second network is asked while the text's probability lies between these. Outside them it changes no verdict. */
const DISPUTED = { least: 0.05, most: 0.93 };
/** A rival is kept while the text's probability is under this. */
const DOUBTED = 0.985;
const REMEMBERED_MS = 40_000;
/** After this much silence, the last word is scored with no word after it. */
const LAST_WORD_MS = 1200;

/** Frames in, evidence out: align, rescore, calibrate. */
export class Pipeline {
  readonly transcript: Transcript;
  /** In the order in which they were said. */
  readonly slots: CalibratedSlot[] = [];
  private readonly model: Model;
  private readonly options: PipelineOptions;
  private readonly gate: LevelGate;
  private readonly frames: SlidingWindow<HeardFrame>;
  private readonly silence = new SilenceTimer();
  private readonly aligner: Aligner;
  private readonly slotBuilder: SlotBuilder;
  private readonly rescorer: Rescorer;
  private readonly report: LiveReport;
  private readonly pendingOpinions: (() => Promise<void>)[] = [];
  private startMs: number | undefined;

  constructor(passage: Passage, model: Model, options: PipelineOptions = {}) {
    const { transcript = transcriptFor(passage), openEnded = false, onSegment } = options;
    this.transcript = transcript;
    this.model = model;
    this.options = options;
    this.gate = new LevelGate(model.vocabulary);
    this.frames = new SlidingWindow(REMEMBERED_MS / model.frameMs);
    this.report = new LiveReport(transcript, this.slots, this.spanOf);
    this.rescorer = new Rescorer(transcript, this.frames, model.frameMs, (slot, stretch) =>
      this.addSlot(slot, stretch),
    );
    this.slotBuilder = new SlotBuilder(transcript, (slot) => this.rescorer.add(slot));
    this.aligner = new Aligner(transcript, model.frameMs, openEnded, (segment) => {
      onSegment?.(segment);
      this.slotBuilder.add(segment);
    });
  }

  hear(next: Frame): void {
    this.startMs ??= next.startMs;
    const frame = this.gate.pass(next);
    if (!frame) return;
    this.frames.push(frame);
    this.silence.tick(frame, this.model.frameMs);
    this.aligner.hear(frame, this.silence.paused);
    // What is waiting for a next word must be scored before its frames are forgotten.
    const isStale = this.slotBuilder.flushBefore(this.frames.length - (0.75 * REMEMBERED_MS) / this.model.frameMs);
    const isOver = this.silence.ms >= LAST_WORD_MS && !this.slotBuilder.isWaiting;
    if (isStale || (isOver && !this.aligner.latest(true).unsettled.some(isWord))) this.rescorer.flush();
  }

  /** Gets a second opinion on the words that have been disputed since the last call. Await it after each chunk. */
  async getSecondOpinions(): Promise<void> {
    for (const settle of this.pendingOpinions.splice(0)) await settle();
  }

  progress(mode: Mode): Progress {
    return { ...this.report.next(this.aligner.latest(this.silence.paused), mode), quietMs: this.silence.ms };
  }

  /** After the last frame. `getSecondOpinions` once more, then take the evidence. */
  end(): void {
    this.aligner.finish();
    this.slotBuilder.finish(this.frames.length);
    this.rescorer.flush();
  }

  /** The evidence of the whole take, or of a part of its transcript and slots. */
  evidence(transcript = this.transcript, slots = this.slots): Evidence {
    const evidence = gather(transcript, slots, this.model.version ?? null, this.spanOf);
    const isWholeTake = this.frames.first === 0 && !this.options.openEnded;
    const placed = isWholeTake && placing(evidence, slots, this.frames.slice(0), this.model.frameMs);
    return { ...evidence, ...(placed && { placing: placed }) };
  }

  async finish(): Promise<Evidence> {
    this.end();
    await this.getSecondOpinions();
    return this.evidence();
  }

  private readonly spanOf = ({ start, end }: CalibratedSlot): Span => {
    const msAt = (frame: number) => Math.max(0, Math.round((this.startMs ?? 0) + frame * this.model.frameMs));
    return [msAt(start), msAt(end)];
  };

  private addSlot(scored: ScoredSlot, stretch: Stretch): void {
    const { rivalSets, ...measured } = scored;
    const calibrated = rivalSets.map((rivalSet) => calibrate(this.transcript, scored, rivalSet));
    const open = rivalSets.filter((_, i) => calibrated[i]!.textChance < DOUBTED);
    const slot = { ...measured, rivals: calibrated.filter(({ textChance }) => textChance < DOUBTED) };
    this.slots.push(slot);
    this.options.onScored?.(scored);
    const isDisputed = calibrated.some(({ textChance }) => textChance > DISPUTED.least && textChance < DISPUTED.most);
    if (!isDisputed && !(this.options.asksAboutAll && open.length > 0)) return;
    this.pendingOpinions.push(async () => {
      await addSecondOpinion(this.model, this.frames, stretch, open);
      slot.rivals = open.map((rivalSet) => calibrate(this.transcript, scored, rivalSet));
    });
  }
}

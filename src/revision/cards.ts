import { ayahAt, indexOfAyah, type AyahIndex, type AyahRef, type SurahNumber } from '../quran';
import { dayNumber, dayOfNumber, memoised, type Day } from './days';

export const INTERVAL_DAYS = [1, 3, 7, 14, 30, 60, 120] as const;
export const MASTERED_STEP = 3;
/** The step that a known ayah jumps to at its first perfect recitation. One more then masters it. */
const KNOWN_STEP = MASTERED_STEP - 1;
const TOP_STEP = INTERVAL_DAYS.length - 1;
/**
 * A gap is at most this many days longer than the time since its card was created or reset. That never shortens the
 * schedule of someone who recites when due, and a week of daily practice cannot send a new ayah away for months.
 */
const GAP_MARGIN_DAYS = 5;

/** One character an ayah, so that a recitation's outcomes are a short string. */
export const OUTCOME = { perfect: 'p', unproven: 'u', mistake: 'm', unreached: '-' } as const;

/** One recitation, as revision sees it. */
export interface Review {
  startIndex: AyahIndex;
  day: Day;
  createdAt: number;
  /** An OUTCOME for each ayah from the first on. */
  outcomes: string;
}

/** An ayah that the user says they know, and when it is first asked for. */
export interface KnownAyah {
  ayahIndex: AyahIndex;
  dueDate: Day;
  /** When it was ticked, which orders the tick among the ayah's recitations. It is 0 if there were none yet. */
  tickedAt: number;
}

export interface Card extends AyahRef {
  step: number;
  dueDate: Day;
  /** Null while it is known but untested. */
  lastReviewed: Day | null;
  /** When it was first recited right with no help, or until then, first recited. Null if the user knew it already. */
  learntOn: Day | null;
  /** When it was last created, reset or raised. Null while it is only claimed as known. */
  movedOn: Day | null;
  /** When it was created or last reset. Null if it has been ticked as known since. */
  startedOn: Day | null;
  /** When it was last recited while it was due. */
  revisedOn: Day | null;
  perfectCount: number;
}

export const isLearnt = ({ learntOn, perfectCount }: Pick<Card, 'learntOn' | 'perfectCount'>): boolean =>
  learntOn === null || perfectCount > 0;

/** A card during a replay. Dates that are compared are day numbers, which is quicker. */
interface CardState extends AyahRef {
  step: number;
  due: number;
  reviewed: Day | null;
  learntOn: Day | null;
  /** Known, with neither a mistake nor a perfect recitation so far. */
  claimed: boolean;
  /** When it was last created, reset or raised. */
  moved: number;
  started: number | null;
  revisedOn: Day | null;
  perfectCount: number;
}

/** The cards that a history leads to. Give it the reviews in the order in which they were made. */
export class Deck {
  private readonly states = new Map<AyahIndex, CardState>();
  /** Ayahs ticked as known, each until the replay reaches the time of its tick. */
  private readonly ticks = new Map<AyahIndex, KnownAyah>();
  private readonly masteredIn = new Map<SurahNumber, number>();
  private masteredTotal = 0;

  constructor(known: Iterable<KnownAyah> = []) {
    for (const tick of known) this.ticks.set(tick.ayahIndex, tick);
  }

  /** Carries on from cards that an earlier replay gave. */
  static resume(cards: Iterable<Card>): Deck {
    const deck = new Deck();
    for (const { dueDate, lastReviewed, movedOn, startedOn, ...card } of cards) {
      const [claimed, moved] = movedOn === null ? [true, -Infinity] : [false, dayNumber(movedOn)];
      const started = startedOn === null ? null : dayNumber(startedOn);
      deck.states.set(indexOfAyah(card), {
        ...card,
        due: dayNumber(dueDate),
        reviewed: lastReviewed,
        claimed,
        moved,
        started,
      });
      if (card.step >= MASTERED_STEP) deck.countMastered(card.surah, 1);
    }
    return deck;
  }

  review({ startIndex, day, createdAt, outcomes }: Review): void {
    const today = dayNumber(day);
    for (let i = 0; i < outcomes.length; i++) {
      if (outcomes[i] === OUTCOME.unreached) continue;
      const tick = this.ticks.get(startIndex + i);
      if (tick && tick.tickedAt < createdAt) this.applyTick(tick);
      let card = this.states.get(startIndex + i);
      if (!card) {
        card = { ...newCard(startIndex + i, today + 1), learntOn: day, moved: today, started: today };
        this.states.set(startIndex + i, card);
      }
      const wasMastered = card.step >= MASTERED_STEP;
      card.reviewed = day;
      if (card.due <= today) card.revisedOn = day;
      if (outcomes[i] === OUTCOME.perfect && !isLearnt(card)) card.learntOn = day;
      reviewCard(card, outcomes.charAt(i), today);
      const gained = Number(card.step >= MASTERED_STEP) - Number(wasMastered);
      if (gained !== 0) this.countMastered(card.surah, gained);
    }
  }

  /** A card that recitations have made keeps its step and its date. */
  private applyTick({ ayahIndex, dueDate }: KnownAyah): void {
    this.ticks.delete(ayahIndex);
    const card = this.states.get(ayahIndex) ?? { ...newCard(ayahIndex, dayNumber(dueDate)), claimed: true };
    card.started = null;
    if (!isLearnt(card)) card.learntOn = null;
    this.states.set(ayahIndex, card);
  }

  private countMastered(surah: SurahNumber, gained: number): void {
    this.masteredIn.set(surah, this.mastered(surah) + gained);
    this.masteredTotal += gained;
  }

  /** The number of mastered ayahs in a surah, or in all. */
  mastered(surah?: SurahNumber): number {
    return surah === undefined ? this.masteredTotal : (this.masteredIn.get(surah) ?? 0);
  }

  /** In the order of the mushaf. */
  cards(): Card[] {
    for (const tick of this.ticks.values()) this.applyTick(tick);
    const dayOf = memoised(dayOfNumber);
    return [...this.states]
      .sort(([a], [b]) => a - b)
      .map(([, { surah, ayah, step, due, reviewed, learntOn, claimed, moved, started, revisedOn, perfectCount }]) => ({
        surah,
        ayah,
        step,
        dueDate: dayOf(due),
        lastReviewed: reviewed,
        learntOn,
        movedOn: claimed ? null : dayOf(moved),
        startedOn: started === null ? null : dayOf(started),
        revisedOn,
        perfectCount,
      }));
  }
}

function newCard(index: AyahIndex, due: number): CardState {
  const { surah, ayah } = ayahAt(index);
  return {
    surah,
    ayah,
    step: 0,
    due,
    reviewed: null,
    learntOn: null,
    claimed: false,
    moved: -Infinity,
    started: null,
    revisedOn: null,
    perfectCount: 0,
  };
}

function reviewCard(card: CardState, outcome: string, today: number): void {
  if (outcome === OUTCOME.mistake) {
    card.started = today;
    moveTo(card, 0, today);
  } else if (outcome === OUTCOME.perfect) {
    card.perfectCount++;
    // One move a day, so that repeating an ayah in one sitting neither masters it nor undoes a mistake.
    if (today > card.moved) moveTo(card, card.claimed ? KNOWN_STEP : Math.min(card.step + 1, TOP_STEP), today);
  } else {
    // A peek, or half an ayah, proves nothing either way. It is done for today, and is asked again tomorrow.
    card.due = Math.max(card.due, today + 1);
  }
}

function moveTo(card: CardState, step: number, today: number): void {
  card.step = step;
  card.claimed = false;
  const longestGap = card.started === null ? Infinity : today - card.started + GAP_MARGIN_DAYS;
  card.due = today + Math.min(INTERVAL_DAYS[step] ?? 1, longestGap);
  // The local date can go backwards after a flight west.
  card.moved = Math.max(card.moved, today);
}

export function replay(reviews: Iterable<Review>, known?: Iterable<KnownAyah>): Card[] {
  const deck = new Deck(known);
  for (const review of reviews) deck.review(review);
  return deck.cards();
}

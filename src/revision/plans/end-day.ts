// From one day's portions and recitations to where the plan stands the next morning.
import { ayahAt, type IndexRange } from '../../quran';
import { hasPassed, type Recited } from './judge';
import { LARGEST_AMOUNTS, type Part } from './plans';
import { holds, merged, roundFrom, startWithin, without, wordsInAll, type Ranges } from './ranges';
import type { JudgedPortion, PlanState, SetDay, SetPortion } from './set-day';

/** About a page. A separate recitation of less, just after a portion, is a drill that happens to lie there, not reading ahead. */
const MIN_WORDS_AHEAD = 100;

/** Outside the sabaq, a new passage becomes known once most of its ayahs have been recited right with no help. */
function shownKnown(recited: Recited, except: Ranges): IndexRange[] {
  const faulty = [...new Set([...recited.mistakes, ...recited.prompts])];
  return without([recited], except).filter(
    (range) => 2 * faulty.filter((index) => holds([range], index)).length <= range.endIndex - range.startIndex,
  );
}

/**
 * The last range of the rotation that the day covered, including any recited beyond what was set. A failed portion
 * counts as covered, since it is carried over separately.
 */
function lastDealtWith({ rotation, record }: SetDay, portion: JudgedPortion): IndexRange | undefined {
  if (!hasPassed(portion) && !portion.overMark && !portion.again) return portion.cleared.at(-1);
  const end = portion.ranges.at(-1)!;
  const following = without(roundFrom(rotation, end.endIndex + 1), portion.ranges);
  const ahead = startWithin(following, record.recitations);
  if (wordsInAll(ahead) >= MIN_WORDS_AHEAD) return ahead.at(-1);
  const ranOn = startWithin(
    following,
    record.recitations.filter((recited) => holds([recited], end.endIndex)),
  );
  return ranOn.at(-1) ?? (portion.again ? undefined : end);
}

/** Where a rotation goes on from, if it has moved. */
function nextInRotation(set: SetDay, portion: JudgedPortion | undefined, known: Ranges) {
  const { rotation } = set;
  const last = portion && lastDealtWith(set, portion);
  if (!last) return undefined;
  const next = last.endIndex + 1;
  if (!rotation.some(({ endIndex }) => endIndex >= next)) return 0;
  // Recent lessons join the rotation a few ayahs a day. Stopping just before them would set those few for ever.
  const recent = without(known, rotation).find((range) => holds([range], next));
  return recent ? recent.endIndex + 1 : next;
}

/** Any other portion that is left undone is simply set afresh, from where the plan has reached. */
function carriedOver({ portions, state }: SetDay): SetPortion[] {
  // Lessons and due cards come back by themselves, but newly known ayahs could get ahead in a rotation.
  const isPutOff = ({ part, assignment }: JudgedPortion) =>
    assignment?.status === 'putOff' && state.plan.kind !== 'spaced' && (part === 'manzil' || part === 'khatm');
  return portions
    .filter(
      (portion) => !hasPassed(portion) && (portion.overMark || portion.again || portion.byHand || isPutOff(portion)),
    )
    .map(({ id, part, ranges, cleared, overMark, again, byHand }) => ({
      // Spaced revision sets its own parts anew each day.
      ...(state.plan.kind === 'spaced' && part !== 'added'
        ? { id: `added-${ranges[0]!.startIndex}`, part: 'added' }
        : { id, part }),
      ranges: without(ranges, cleared),
      again: again || overMark,
      byHand,
    }));
}

export function endDay(set: SetDay): PlanState {
  const { state, portions, record } = set;
  const own = (part: Part) => (state.plan.kind === 'spaced' ? undefined : portions.find((each) => each.part === part));
  const [sabaq, sabqi] = [own('sabaq'), own('sabqi')];
  const accounted = [...state.known, ...(sabaq?.ranges ?? [])];
  const shown = merged(record.recitations.flatMap((recited) => shownKnown(recited, accounted)));

  const lesson = [...(sabaq?.cleared ?? [])];
  const end = lesson.at(-1)?.endIndex;
  // Someone who learns further into the surah than was set has had a longer lesson.
  lesson.push(...shown.filter(({ startIndex }) => startIndex - 1 === end && ayahAt(startIndex).ayah > 1));
  // With no sabaq to push them out, the last lessons would otherwise be the sabqi for ever.
  const isLessonDay = sabaq ? lesson.length > 0 : sabqi !== undefined && hasPassed(sabqi);
  const known = merged([...state.known, ...lesson, ...shown]);

  return {
    plan: state.plan,
    known,
    lastLearnt: lesson.at(-1)?.endIndex ?? state.lastLearnt,
    lessons: isLessonDay ? [...state.lessons, lesson].slice(-LARGEST_AMOUNTS.sabqi.day) : state.lessons,
    manzilFrom: nextInRotation(set, own('manzil'), known) ?? state.manzilFrom,
    khatmFrom: nextInRotation(set, own('khatm'), known) ?? state.khatmFrom,
    carried: carriedOver(set),
  };
}

import { grade, type Mark } from '../../src/grading';
import type { Listen } from './listen';
import type { Mistake, Recording } from './recordings';
import { Tally } from './tally';

const LOW_SCORE = 30;

/** The marks that report a mistake, or none if it is only partly marked. */
function marksFor({ type, ayah, words = [], after = 0, count = 1 }: Mistake, marks: Mark[]) {
  const inAyah = marks.filter((mark) => mark.ayah === ayah);
  const onWords = (indexes: number[]) =>
    inAyah.filter((mark) => mark.type !== 'extra' && indexes.includes(mark.wordIndex));
  if (type !== 'extra') return { found: onWords(words), whole: onWords(words).length === words.length };
  const added = inAyah.filter((mark) => mark.type === 'extra' && mark.wordIndex === after).slice(0, count);
  const found = added.length > 0 ? added : onWords([after, after + 1]).slice(0, 1);
  return { found, whole: found.length > 0 };
}

/** The recordings as they are. */
export async function measureCases(recordings: Recording[], listen: Listen) {
  const [marked, clarity] = [new Tally(), new Tally()];
  for (const recording of recordings) {
    const { group, mistakes, refuse } = recording;
    const evidence = await listen(recording);
    const result = grade(evidence, 'medium');
    const words = evidence.words.length;
    if (refuse || result.status === 'unclear') {
      const refused = result.status === 'unclear' || (refuse === 'low' && result.score < LOW_SCORE);
      if (!refuse) marked.add(group, 'False marks', words, words);
      marked.add(group, 'Cases right', !!refuse && refused);
      continue;
    }
    let open: Mark[] = result.marks.filter(({ type }) => type !== 'ok');
    const typed = mistakes.map((mistake) => {
      const { found, whole } = marksFor(mistake, open);
      open = open.filter((mark) => !found.includes(mark));
      return { caught: whole, right: whole && found.every(({ type }) => type === mistake.type) };
    });
    marked.add(group, 'False marks', open.length, words);
    marked.add(group, 'Cases right', open.length === 0 && typed.every(({ right }) => right));
    for (const { caught, right } of typed) {
      marked.add(group, 'Caught', caught);
      marked.add(group, 'Right type', right);
    }
    if (mistakes.length > 0) continue;
    const hard = grade(evidence, 'hard');
    const inHard = hard.status === 'graded' ? hard.marks : [];
    marked.add(group, 'False in Hard', inHard.filter(({ type }) => type !== 'ok').length, words);
    marked.add(group, 'Endings underlined', result.marks.filter(({ endingWrong }) => endingWrong).length, words);
    for (const row of open.length > 0 ? [group, 'takes with a false mark'] : [group])
      for (const level of ['clear', 'fair', 'poor']) clarity.add(row, level, result.clarityLevel === level);
  }
  return { 'As recorded': marked, 'Clarity of correct takes': clarity };
}

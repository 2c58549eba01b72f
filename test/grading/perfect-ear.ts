import type { Evidence, Graded, Mode } from '../../src/grading';
import { grade } from '../../src/grading';
import { Pipeline } from '../../src/grading/pipeline';
import { SYMBOLS } from '../../src/grading/posteriors';
import { ayahEntries, parsePassage, passageAyahs, pronunciations } from '../../src/quran';
import type { Frame } from '../../src/recognition';
import assert from 'node:assert/strict';

export const PAUSE = ' ';

/** The sounds of each word of an ayah, said in one breath. `from` and `to` count words from 1. */
export function words(ayah: string, from = 1, to = Infinity): string[] {
  const { start } = parsePassage(ayah);
  const said = ayahEntries(start.surah, start.ayah).slice(from - 1, to);
  return said.map((entry, i) => {
    const word = pronunciations(entry)[0]!;
    return (
      (i === 0 ? word.startingOnset : word.joinedOnset) +
      word.stem +
      (i === said.length - 1 ? word.pausalEnding : word.joinedEnding)
    );
  });
}

/** A passage with a pause after each ayah. */
export const ayahs = (passage: string): string[] =>
  passageAyahs(parsePassage(passage, Infinity)).flatMap(({ surah, ayah }) => [...words(`${surah}:${ayah}`), PAUSE]);

function frame(chances: Record<string, number>, power: number) {
  const logProbs = Float32Array.from(SYMBOLS, (symbol) => Math.log(chances[symbol] ?? 1e-8));
  const vowels = Float32Array.from('aiu', (vowel) => Math.log(chances[vowel] ?? chances[vowel.toUpperCase()] ?? 1e-8));
  return { logProbs, power, vowels, samples: new Float32Array() };
}

/** What a model would give for these sounds. `[ab]` is heard as a, and as b with the probability `doubt`. */
export function framesOf(said: string[], doubt = 0.2): Frame[] {
  return [...`${PAUSE}${said.join('')}${PAUSE}`.matchAll(/\[(.)(.)\]|./g)]
    .flatMap(([sound, likely, unlikely]) => {
      if (sound === PAUSE) return Array.from({ length: 15 }, () => frame({ _: 1 }, 1e-6));
      return [
        frame(likely ? { [likely]: 1 - doubt, [unlikely!]: doubt } : { [sound]: 1 }, 0.01),
        frame({ _: 1 }, 0.01),
      ];
    })
    .map((each, i) => ({ ...each, startMs: 40 * i }));
}

/** With no second network there is nothing to wait for. */
export function finished(pipeline: Pipeline): Evidence {
  pipeline.end();
  return JSON.parse(JSON.stringify(pipeline.evidence()));
}

export function evidenceOf(passage: string, said: string[], doubt?: number): Evidence {
  const pipeline = new Pipeline(parsePassage(passage), { vocabulary: SYMBOLS, frameMs: 40 });
  for (const each of framesOf(said, doubt)) pipeline.hear(each);
  return finished(pipeline);
}

export function graded(passage: string, said: string[], mode: Mode = 'medium'): Graded {
  const result = grade(evidenceOf(passage, said), mode);
  assert.equal(result.status, 'graded');
  return result;
}

export const mistakesOf = ({ marks }: Graded): string[] =>
  marks.filter(({ type }) => type !== 'ok').map(({ type, ayah, wordIndex }) => `${type} ${ayah}:${wordIndex}`);

export const mistakes = (passage: string, said: string[], mode?: Mode): string[] =>
  mistakesOf(graded(passage, said, mode));

// Runs the grader over takes with slips planted in their text, and prints what it measured, for training/calibration.
// Arguments: the folder of takes, the words model and the endings model.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { featuresOf } from '../../src/grading/calibrate/features';
import type { ScoredSlot } from '../../src/grading/rescore/rescorer';
import type { TranscriptWord } from '../../src/grading/transcript';
import { passageIn } from '../../src/quran';
import { loadCachedModel } from './cached-model';
import { listenWith } from './listen';
import { picker, plant, QURAN } from './plant';
import { newEntry } from './variants';

/** A word of the Quran is its place among them all. Any other is its sounds. */
function transcriptWord(word: number | string): TranscriptWord {
  if (typeof word === 'number') return QURAN[word]!;
  const [, stem = '', ending = ''] = /^(.+?)([aiu]?)$/.exec(word) ?? [];
  const reading = {
    startingOnset: '',
    joinedOnset: '',
    stem,
    joinedEnding: ending,
    pausalEnding: '',
    plainEnding: ending,
    lastVowel: ending,
  };
  return { surah: 1, ayah: 1, wordIndex: 2, entry: newEntry(reading), word: 0, place: 0 };
}

async function main([folder = '', wordsModel = '', endingsModel = '']: string[]) {
  const model = await loadCachedModel(wordsModel, endingsModel);
  const takes: { file: string; words: (number | string)[]; slips: number[] }[] = JSON.parse(
    readFileSync(join(folder, 'takes.json'), 'utf8'),
  );
  // The model's output is kept, so a second set of changes to the same take costs little.
  const seeded = takes.flatMap((take) =>
    (take.slips.length > 0 ? [''] : ['', 'again']).map((seed) => ({ ...take, seed })),
  );
  for (const take of seeded) {
    const audio = new Float32Array(new Uint8Array(readFileSync(join(folder, take.file))).buffer);
    const text = take.words.map(transcriptWord);
    const spliced = new Map(take.slips.map((position) => [position, 'word']));
    const { words, slips } =
      spliced.size > 0 ? { words: text, slips: spliced } : plant(text, picker(take.seed + take.file));
    const transcript = { words, start: 0, end: words.length };
    const slots: ScoredSlot[] = [];
    await listenWith(model, audio, passageIn(1, 1), {
      transcript,
      asksAboutAll: true,
      onScored: (slot) => slots.push(slot),
    });
    const rivalSets = slots.flatMap((slot) =>
      slot.rivalSets.map((rivalSet) => ({
        kind: rivalSet.kind,
        planted: slips.get(slot.position) ?? null,
        // For each number of networks, then for each rival.
        features: rivalSet.rivals[0]!.margins.map((_, i) =>
          rivalSet.rivals.map((rival) => featuresOf(transcript, slot, rivalSet, rival, i + 1)),
        ),
      })),
    );
    console.log(JSON.stringify({ file: take.file, words: words.length, planted: [...slips.values()], rivalSets }));
  }
}

void main(process.argv.slice(2));

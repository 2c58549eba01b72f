import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ayahs, evidenceOf, graded } from '../../test/grading/perfect-ear';
import { grade, type Graded } from '../grading';
import { ayahWords } from '../quran';
import { report } from './report';

test('shows a wrong ending, and does not score it', () => {
  const evidence = evidenceOf('112:1', ayahs('112:1'));
  evidence.words[2].rivals = [{ kind: 'ending', letters: '', spelling: '', margins: [20], textChance: 0 }];
  const text = report(grade(evidence, 'medium') as Graded, 'medium', false);
  const word = ayahWords(112, 1)[2];
  assert.ok(text.includes(` _${word}_ `) && text.includes(`Ending    112:1 word 3: ${word}\n`), text);
  assert.match(text, /Score 100%: no mistakes\. Not scored: 1 _ending_\./);
});

test('says when a place that was found is not the only one', () => {
  const checked = { ...graded('2:1', ayahs('2:1')), alsoFits: [{ surah: 3, ayah: 1 }] };
  assert.match(report(checked, 'medium', false), /could also begin at 3:1\./);
});

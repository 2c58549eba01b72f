import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { grade, MODES } from '../../src/grading';
import { ayahs, evidenceOf, graded, mistakes, mistakesOf, PAUSE, words } from './perfect-ear';

const REFUGE = '2a3UVubilAhiminacayTAnirajIm';
const BASMALA = 'bismilAhiraHmAniraHIm';
const everyMode = (passage: string, said: string[], expected: string[]) => {
  for (const mode of MODES) assert.deepEqual(mistakes(passage, said, mode), expected, mode);
};

describe('what is not a mistake', () => {
  test("the isti'adha, the basmala, amin and sadaqallah", () => {
    everyMode('112', [REFUGE, PAUSE, BASMALA, PAUSE, ...ayahs('112'), 'SadaqalAhul3aZIm'], []);
    everyMode('112', [BASMALA.slice(2), PAUSE, ...ayahs('112')], []);
    everyMode('1', [REFUGE, PAUSE, ...ayahs('1'), '2AmIn'], []);
  });

  test('a takbir and a basmala between surahs', () => {
    const between = ['2alAhu2akbar', PAUSE, BASMALA, PAUSE];
    everyMode('113', [...ayahs('112'), ...between, ...ayahs('113'), ...between, ...ayahs('114:1-2')], []);
  });

  test('going back a few words after a breath, in 29:58', () => {
    everyMode('29:58', [...words('29:58', 1, 9), PAUSE, ...words('29:58', 6)], []);
  });

  test('going back two ayahs', () => everyMode('81:7-11', [...ayahs('81:7-9'), ...ayahs('81:8-11')], []));

  test('going back to one ayah, then returning to the place', () => {
    everyMode('93', [...ayahs('93:1-7'), ...ayahs('93:3'), ...ayahs('93:8-11')], []);
  });

  test('a false start', () => everyMode('112:2', ['2alAhu', 'Sam', PAUSE, '2aSamad'], []));

  test('stopping on every word', () => {
    everyMode(
      '2:2',
      [1, 2, 3, 4, 5, 6, 7].flatMap((index) => [...words('2:2', index, index), PAUSE]),
      [],
    );
  });

  test('joining ayahs', () => everyMode('112:1-2', ['qul', 'huwa', 'lAhu', '2aHaduni', 'lAhu', 'Samad'], []));
  test('reading without tajweed', () => everyMode('112:4', ['walam', 'yakun', 'lahu', 'kufuwan', '2aHadun'], []));
  test('letter names', () => everyMode('19:1', ['kAfhAyA3aynSAd'], []));

  test('either accepted reading of 88:22', () => {
    for (const word of ['bimuSayTir', 'bimusayTir']) everyMode('88:22', [...words('88:22', 1, 2), word], []);
  });

  test('starting early and carrying on', () => everyMode('81:8-10', ayahs('81:2-16'), []));
  test('other short vowels', () => everyMode('1:7', ['SirATa', 'laVIna', '2an3amtu', ...words('1:7').slice(3)], []));
  test('a cough', () => everyMode('112:1-2', [...ayahs('112:1'), '2ah', PAUSE, ...ayahs('112:2')], []));
  test('refrains', () => everyMode('55:13-40', ayahs('55:13-40'), []));
});

describe('a correction', () => {
  const corrected = (passage: string, said: string[]) => {
    const result = graded(passage, said);
    assert.deepEqual(mistakesOf(result), []);
    return result.marks.filter((mark) => mark.corrected).map(({ ayah, wordIndex }) => `${ayah}:${wordIndex}`);
  };

  test('on the spot', () => assert.deepEqual(corrected('114:1', [...words('113:1'), PAUSE, '2anAs']), ['1:4']));

  test('of a stumble, with no pause', () =>
    assert.deepEqual(corrected('10:16', words('10:16').toSpliced(8, 0, '2arA')), ['16:9']));

  test('is not a short word that the next one begins like', () =>
    everyMode('10:38', words('10:38').toSpliced(6, 0, 'min'), ['extra 38:6']));

  test('of a phrase that was said too early, with no pause', () => {
    const said = [...words('10:108').slice(0, 16), ...words('10:108').slice(18, 21), ...words('10:108').slice(16)];
    assert.deepEqual(mistakesOf(graded('10:108', said)), []);
  });

  test('by going back', () => {
    assert.deepEqual(corrected('114:1-2', [...words('113:1'), PAUSE, ...ayahs('114:1-2')]), ['1:4']);
  });

  test('of a skipped word', () => {
    assert.deepEqual(corrected('112:4', [...words('112:4').toSpliced(3, 1), PAUSE, ...words('112:4')]), ['4:4']);
  });

  test('does not count when the last pass is the wrong one', () => {
    everyMode('114:1', [...words('114:1'), PAUSE, ...words('113:1')], ['wrong 1:4']);
  });
});

test('a look-alike is named when it differs by a phrase that is added or left out', () => {
  assert.deepEqual(graded('26:8', words('26:139')).drifts[0].into, { surah: 26, ayah: 139 });
  assert.deepEqual(graded('29:22', words('42:31')).drifts[0].into, { surah: 42, ayah: 31 });
});

describe('what is a mistake', () => {
  test('a skipped word', () => everyMode('112:4', words('112:4').toSpliced(2, 1), ['missed 4:3']));

  test('a wrong word, however long the silence after it', () => {
    const silence = PAUSE.repeat(30);
    everyMode('114:1-2', [...words('114:1', 1, 3), 'kitAb', silence, ...words('114:2'), silence], ['wrong 1:4']);
    everyMode('114:1', [...words('114:1', 1, 3), 'kitAb', silence], ['wrong 1:4']);
  });

  test('a look-alike from nearby in the surah is a drift, not an early start', () => {
    everyMode('26:167', words('26:116'), ['wrong 167:5', 'wrong 167:8']);
  });

  test('a skipped ayah', () => {
    everyMode('112', [...ayahs('112:1'), ...ayahs('112:3-4')], ['missed 2:1', 'missed 2:2']);
  });

  test('a skipped refrain', () => {
    const missed = [1, 2, 3, 4].map((index) => `missed 18:${index}`);
    everyMode('55:13-21', [...ayahs('55:13-17'), ...ayahs('55:19-21')], missed);
  });

  test('saying once what the text says twice', () => {
    assert.match(mistakes('23:36', words('23:36', 2)).join(), /^missed 36:[12]$/);
    assert.match(mistakes('89:22', words('89:22').toSpliced(3, 1)).join(), /^missed 22:[45]$/);
  });

  test('leaving out the basmala where it is text', () => {
    everyMode(
      '27:30',
      [BASMALA, PAUSE, ...words('27:30', 1, 4)],
      [5, 6, 7, 8].map((index) => `missed 30:${index}`),
    );
  });

  test('an added word, in the middle and at each edge', () => {
    everyMode('112:3', words('112:3').toSpliced(2, 0, 'jamI3an'), ['extra 3:2']);
    everyMode('112:3', ['vuma', ...words('112:3')], ['extra 3:0']);
    everyMode('112:3', [...words('112:3'), 'jamI3A'], ['extra 3:4']);
  });

  test('lahā for lahu, and lahu for lahā', () => {
    everyMode('112:4', words('112:4').with(2, 'lahA'), ['wrong 4:3']);
    everyMode('99:3', words('99:3').with(3, 'lah'), ['wrong 3:4']);
    everyMode('99:2', words('99:2').with(2, '2avqAlah'), ['wrong 2:3']);
  });

  test('a slip that is no word of the Quran', () => {
    assert.deepEqual(mistakes('108:1', words('108:1').with(1, '2a3TaynAhum')), ['wrong 1:2']);
  });

  test('a drift names the ayah that was said', () => {
    const result = graded('2:147', words('3:60'));
    assert.deepEqual(mistakesOf(result), ['wrong 147:5']);
    assert.equal(result.marks[4]!.heard, 'تكن');
    assert.deepEqual(result.drifts, [{ from: { surah: 2, ayah: 147 }, into: { surah: 3, ayah: 60 } }]);
  });

  test('another passage is said to be one', () => {
    const result = graded('112', ayahs('81:7-11'));
    assert.ok(result.otherPassage && result.score < 30);
    assert.equal(graded('112', ayahs('112')).otherPassage, false);
  });
});

describe('the modes', () => {
  const verdicts = (passage: string, said: string[]) => MODES.map((mode) => mistakes(passage, said, mode).length);

  test('only Hard marks a similar-sounding letter', () => {
    assert.deepEqual(verdicts('112:2', ['2alAhu', 'samad']), [0, 0, 1]);
    assert.deepEqual(verdicts('112:1', words('112:1').with(0, 'kul')), [0, 0, 1]);
  });

  test('Easy forgives one letter of a long word, but not of a short one', () => {
    assert.deepEqual(verdicts('109:2', words('109:2').with(3, 'ya3budUn')), [0, 1, 1]);
    assert.deepEqual(verdicts('112:3', words('112:3').with(0, 'lan')), [1, 1, 1]);
  });
});

describe('re-listening', () => {
  test('accepts a word that was heard as another, but could well be the text', () => {
    const said = words('109:2').with(3, '[yt]a3budUn');
    const score = (doubt: number) => (grade(evidenceOf('109:2', said, doubt), 'hard') as { score: number }).score;
    assert.equal(score(0.3), 100);
    assert.equal(score(1e-7), 75);
  });

  test("forgives a breath's faint first consonant, but not a plain slip in the first word", () => {
    everyMode('89:21', words('89:21').with(0, '[2k]alA'), []);
    assert.deepEqual(mistakes('89:21', words('89:21').with(0, '2alA')), ['wrong 21:1']);
    assert.deepEqual(mistakes('108:2', words('108:2').with(0, 'waSali')), ['wrong 2:1']);
    assert.deepEqual(mistakes('37:182', words('1:2')), ['wrong 182:1']);
  });
});

describe('the result', () => {
  test('scores ok words out of the text and the extras', () => {
    assert.equal(graded('112', [...ayahs('112:1-3'), ...words('112:4').toSpliced(2, 1)]).score, 93.3);
    assert.equal(graded('112:3', words('112:3').toSpliced(2, 0, 'jamI3an')).score, 80);
  });

  test('is unclear for silence, one word or a basmala alone, unless the passage is one word', () => {
    for (const said of [[], ['qul'], [BASMALA]]) assert.equal(grade(evidenceOf('112', said), 'easy').status, 'unclear');
    assert.equal(grade(evidenceOf('55:1', []), 'easy').status, 'unclear');
    assert.equal(graded('55:1', words('55:1')).score, 100);
  });

  test('stopping on purpose shortens the passage', () => {
    const evidence = evidenceOf('112', ayahs('112:1-2'));
    const [asIs, stopped] = [{}, { stoppedOnPurpose: true }].map((choices) => grade(evidence, 'medium', choices));
    assert.ok(asIs?.status === 'graded' && stopped?.status === 'graded');
    assert.deepEqual([asIs.score, asIs.stoppedEarly, asIs.passage.end.ayah], [40, true, 4]);
    assert.deepEqual([stopped.score, stopped.passage.end.ayah, stopped.marks.length], [100, 2, 6]);
  });

  test('an overrule goes either way, and holds in every mode', () => {
    const evidence = evidenceOf('112:3', words('112:3').toSpliced(2, 0, 'jamI3an'));
    for (const mode of MODES) {
      const result = grade(evidence, mode, { overrules: { 'extra 1': true, '112:3:1': false } });
      assert.ok(result.status === 'graded');
      assert.deepEqual([mistakesOf(result), result.score], [['wrong 3:1'], 75]);
    }
  });
});

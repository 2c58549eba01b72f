import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { atModelRate, readMono } from '../../src/node/audio';
import { ayahWords, parsePassage, type Passage } from '../../src/quran';
import { joinAudio } from '../support/audio';
import { corpusClips } from '../support/corpus';

/** The voices that training leaves out. */
const HELD_OUT = ['ali-jaber', 'idrees-abkar', 'fares-abbad'];

export interface Mistake {
  type: 'wrong' | 'missed' | 'extra';
  ayah: number;
  words?: number[];
  after?: number;
  count?: number;
}

export interface Recording {
  /** Names the audio. */
  key: string;
  group: string;
  voice: string;
  passage: Passage;
  /** The ayah that was really recited, when it is a look-alike of the passage. */
  said?: string;
  mistakes: Mistake[];
  refuse?: string;
  audio(): Promise<Float32Array>;
}

async function read(file: string): Promise<Float32Array> {
  const blocks = [];
  for await (const { samples } of atModelRate(readMono(file))) blocks.push(samples.slice());
  return joinAudio(...blocks);
}

const once = <T>(make: () => T) => {
  let made: T | undefined;
  return () => (made ??= make());
};

/** docs/accuracy.md gives the folder's format. */
export function readCases(folder: string): Recording[] {
  const lines = readFileSync(join(folder, 'cases.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => {
    const { audio, passage, mistakes = [], ...rest } = JSON.parse(line);
    const files: string[] = audio.map((name: string) => join(folder, 'audio', name));
    return {
      voice: audio[0].replace(/[-\d]*\.\w+$/, ''),
      ...rest,
      key: files.join(),
      passage: parsePassage(passage),
      mistakes,
      audio: once(async () => joinAudio(...(await Promise.all(files.map(read))))),
    };
  });
}

/** The whole ayahs that the held-out voices recite in one breath. */
export function heldOut(): Recording[] {
  return corpusClips('recitation').flatMap(({ row, audio }) => {
    const [surah, ayah] = row.first_word.split(':').map(Number);
    const isWhole =
      row.first_word.endsWith(':1') && row.last_word === `${surah}:${ayah}:${ayahWords(surah, ayah).length}`;
    if (!HELD_OUT.includes(row.voice) || !isWhole) return [];
    const passage = parsePassage(`${surah}:${ayah}`);
    const key = `${row.voice}@${row.start_ms}`;
    return { key, group: 'held-out', voice: row.voice, passage, mistakes: [], audio: once(async () => audio()) };
  });
}

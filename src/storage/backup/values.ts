// What a backup's rows may hold. Checksums catch accidents; these stop a forged file from leaving the app unable to open.
import * as z from 'zod/mini';
import { MODES } from '../../grading/types';
import { compareAyahs, isAyah, passageProblem, TOTAL_AYAHS, wordKey, type AyahIndex } from '../../quran';
import {
  ASSIGNMENT_STATUSES,
  LARGEST_AMOUNTS,
  LARGEST_PASS_MARK,
  LONGEST_KHATM_DAYS,
  PARTS,
  PLAN_KINDS,
  type SabaqPart,
} from '../../revision';
import { MAX_ROUNDS } from '../../sitting';
import { HEARD_BY } from '../schema';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { Id, Time } from './format';
import type { Column, Row, Table } from './tables';

const between = (least: number, most: number) => z.number().check(z.gte(least), z.lte(most));
const wholeBetween = (least: number, most: number) => z.int().check(z.gte(least), z.lte(most));
const parses = (json: unknown, schema: z.ZodMiniType) => schema.safeParse(JSON.parse(String(json))).success;
const jsonOf = (schema: z.ZodMiniType) => z.string().check(z.refine((json) => parses(json, schema)));

const Day = z.iso.date();
const Repeats = wholeBetween(1, 1000);
const AyahIndex = wholeBetween(0, TOTAL_AYAHS - 1);
const Ayah = z.object({ surah: z.int(), ayah: z.int() }).check(z.refine(({ surah, ayah }) => isAyah(surah, ayah)));
export const Passage = z
  .object({ start: Ayah, end: Ayah })
  .check(z.refine((passage) => passageProblem(passage, Infinity) === null));

const areInOrder = (passages: z.infer<typeof Passage>[]) =>
  passages.every(({ start }, index) => index === 0 || compareAyahs(passages[index - 1]!.end, start) < 0);

const Ranges = z.array(
  z
    .object({ startIndex: AyahIndex, endIndex: AyahIndex })
    .check(z.refine(({ startIndex, endIndex }) => startIndex <= endIndex)),
);

const Allowed = wholeBetween(0, LARGEST_PASS_MARK);
const rulesOf = (part: SabaqPart) =>
  z.union(
    Object.entries(LARGEST_AMOUNTS[part]).map(([unit, most]) =>
      z.object({ unit: z.literal(unit), count: wholeBetween(0, most), mistakes: Allowed, prompts: Allowed }),
    ),
  );
const daysOff = z.array(wholeBetween(0, 6));
const Plan = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('spaced') }),
  z.object({
    kind: z.literal('sabaq'),
    sabaq: rulesOf('sabaq'),
    sabqi: rulesOf('sabqi'),
    manzil: rulesOf('manzil'),
    fromEnd: z.boolean(),
    daysOff,
  }),
  z.object({ kind: z.literal('khatm'), days: wholeBetween(1, LONGEST_KHATM_DAYS), span: z.nullable(Passage), daysOff }),
]);

/** By a column's name, or by its table's and its own. */
const COLUMNS: Record<string, z.ZodMiniType> = {
  id: Id,
  createdAt: Time,
  achievedAt: Time,
  day: Day,
  dueDate: Day,
  ayahIndex: AyahIndex,
  startIndex: AyahIndex,
  endIndex: AyahIndex,
  assistedAyahs: jsonOf(z.array(Ayah)),
  prompts: jsonOf(z.array(z.safeExtend(Ayah, { wordIndex: wholeBetween(1, 200) }))),
  choices: jsonOf(z.object({})),
  heardBy: z.enum(HEARD_BY),
  addedOn: Day,
  'plan.rules': jsonOf(Plan),
  'assignment.planKind': z.enum(PLAN_KINDS),
  'assignment.part': z.enum(PARTS),
  'assignment.ranges': jsonOf(Ranges),
  'assignment.planned': jsonOf(Ranges),
  'assignment.status': z.enum(ASSIGNMENT_STATUSES),
};
const OTHER_COLUMNS: Record<string, z.ZodMiniType> = { text: z.string(), integer: z.int(), real: z.number() };

/** Any other setting must be of its default's type. */
const SETTINGS = new Map<unknown, z.ZodMiniType>(
  Object.entries({
    mode: z.enum(MODES),
    theme: z.enum(['system', 'light', 'dark']),
    reminderTime: z.iso.time({ precision: -1 }),
    playbackSpeed: between(0.25, 4),
    repeatCount: z.custom((count) => count === 'forever' || Repeats.safeParse(count).success),
    mushaf: z.string().check(z.regex(/^[a-z0-9-]{1,64}$/)),
    translation: z.string().check(z.regex(/^[a-z0-9-]{0,64}$/)),
    textScale: between(1, 3),
    readerPlace: wholeBetween(1, wordKey({ surah: 114, ayah: 6, wordIndex: 3 })),
    ayahRepeats: Repeats,
    lessonListens: wholeBetween(1, MAX_ROUNDS),
    lessonRepeats: wholeBetween(1, MAX_ROUNDS),
    playlist: z.array(Passage).check(z.minLength(1), z.refine(areInOrder)),
    planMinutes: between(1, 24 * 60),
    goal: z.nullable(z.object({ passage: Passage, by: z.nullable(Day) })),
  } satisfies Partial<Record<keyof Settings, z.ZodMiniType>>),
);

function isUsableSetting({ name, json }: Row): boolean {
  const usual: unknown = DEFAULT_SETTINGS[name as keyof Settings];
  return parses(json, SETTINGS.get(name) ?? z.custom((value) => usual === undefined || typeof value === typeof usual));
}

function columnSchema(table: string, { name, type, required }: Column): z.ZodMiniType {
  const schema = COLUMNS[`${table}.${name}`] ?? COLUMNS[name] ?? OTHER_COLUMNS[type]!;
  return required ? schema : z.nullable(schema);
}

export function rowsSchema({ name, columns }: Table): z.ZodMiniType<Row[]> {
  const shape = Object.fromEntries(columns.map((column) => [column.name, columnSchema(name, column)]));
  const row = z.strictObject(shape) as unknown as z.ZodMiniType<Row>;
  return z.array(name === 'setting' ? row.check(z.refine(isUsableSetting)) : row);
}

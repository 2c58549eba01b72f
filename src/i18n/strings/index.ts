import type { Language } from '../languages';
import { backup } from './backup';
import { classroom } from './classroom';
import { common } from './common';
import { download } from './download';
import { failures } from './failures';
import { history } from './history';
import { home } from './home';
import { listen } from './listen';
import { notes } from './notes';
import { packs } from './packs';
import { picker } from './picker';
import { planning } from './planning';
import { plans } from './plans';
import { profiles } from './profiles';
import { progress } from './progress';
import { reader } from './reader';
import { recite } from './recite';
import { report } from './report';
import { result } from './result';
import { selfCheck } from './self-check';
import { settings } from './settings';
import { sittings } from './sittings';
import { teaching } from './teaching';

export const AREAS = [
  backup,
  classroom,
  common,
  download,
  failures,
  history,
  home,
  listen,
  notes,
  packs,
  picker,
  planning,
  plans,
  profiles,
  progress,
  reader,
  recite,
  report,
  result,
  selfCheck,
  settings,
  sittings,
  teaching,
] as const;

type Merged<Areas> = Areas extends readonly [{ en: infer First }, ...infer Rest] ? First & Merged<Rest> : unknown;

export type Strings = Merged<typeof AREAS>;

export const stringsIn = (language: Language): object => Object.assign({}, ...AREAS.map((area) => area[language]));

import { readFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import express from 'express';
import { readMushafPack, readTranslationPack } from '../../src/media/pack-file';
import { CATALOGUE } from '../../src/packs/catalogue';
import type { Source } from '../../src/packs/sources';
import { zipPack } from '../../src/packs/zip';
import { fixture } from './needs';

/** Answers as the host of the packs' sources does. */
export const packUpstream = (): RequestListener => express().use(express.static(fixture('pack-sources')));

export const readSource = ({ path }: Source) => readFile(fixture('pack-sources', path));

export const PACKED_MUSHAFS = CATALOGUE.filter(({ kind }) => kind === 'mushaf').map(({ id }) => id);

/** Built in memory, straight from the fixtures. */
export const packBytes = async (id: string) =>
  zipPack(await CATALOGUE.find((recipe) => recipe.id === id)!.build(readSource));

export const mushafPack = (id: string) => packBytes(id).then(readMushafPack);
export const translationPack = (id: string) => packBytes(id).then(readTranslationPack);

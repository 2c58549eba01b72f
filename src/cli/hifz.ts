#!/usr/bin/env node
import { Command, InvalidArgumentError, Option } from 'commander';
import { description, version } from '../../package.json';
import { MODES, type Mode } from '../grading/types';
import { DEFAULT_RECITER, RECITER_IDS, type ReciterId } from '../media/reciters';
import { codeOf, messageOf } from '../node/errors';
import { DEFAULT_UPSTREAMS, type UpstreamOptions } from '../server/reciter-upstreams';
import { printError } from './terminal';

function parseMode(text: string): Mode {
  const mode = MODES.find((name) => name === text.trim().toLowerCase());
  if (!mode) throw new InvalidArgumentError(`The modes are ${MODES.join(', ')}.`);
  return mode;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError('A port is a number up to 65535.');
  return Number(text);
}

function parseCount(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('It must be a whole number, 1 or more.');
  return Number(text);
}

function parseUpstream(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:')
    throw new InvalidArgumentError('It must start with https:// or http://.');
  return url.href;
}

function parseReciter(text: string): ReciterId {
  const reciter = RECITER_IDS.find((id) => id === text.trim().toLowerCase());
  if (!reciter) throw new InvalidArgumentError(`The reciters are ${RECITER_IDS.join(', ')}.`);
  return reciter;
}

function addReciters(text: string, earlier: ReciterId[] = []): ReciterId[] {
  return [...new Set([...earlier, ...(text === 'all' ? RECITER_IDS : text.split(',').map(parseReciter))])];
}

function addReciterUpstream(text: string, earlier: UpstreamOptions['reciterUpstream']) {
  const [, id, url] = /^([^=]+)=(.+)$/.exec(text) ?? [];
  if (!id || !url) throw new InvalidArgumentError('Write it like husary=https://example.org/husary/.');
  return { ...earlier, [parseReciter(id)]: parseUpstream(url) };
}

const upstream = new Option('--upstream <url>', "where the default reciter's ayahs are fetched from, as SSSAAA.mp3")
  .env('HIFZ_UPSTREAM')
  .default(DEFAULT_UPSTREAMS[DEFAULT_RECITER])
  .argParser(parseUpstream);
const reciterUpstream = new Option(
  '--reciter-upstream <id=url>',
  'the same for another reciter; may be repeated',
).argParser(addReciterUpstream);
const packUpstream = new Option(
  '--pack-upstream <url>',
  'where the sources of mushafs and translations are fetched from',
)
  .env('HIFZ_PACK_UPSTREAM')
  .default('https://raw.githubusercontent.com/')
  .argParser(parseUpstream);
const models = new Option(
  '--models <folder>',
  'a folder with manifest.json and its models, instead of the bundled one',
);

const program = new Command('hifz').description(description).version(version);
program.configureOutput({ outputError: (text) => printError(messageOf(text).replace(/^error: /, '')) });

// Each command's code is loaded when it runs, to keep start-up short.
program
  .command('check')
  .description('grade recordings')
  .usage('[options] [paths...] [passage]')
  .argument('[paths]', 'recordings of up to 3 hours in any common format, or folders of them')
  .argument('[passage...]', '112:1-4, 2:255, 112-114, page 50 or juz 30. Without one, the place is found.')
  .option('--batch <list>', 'grade each line of a JSON Lines file: {"id", "audio", "passage"}')
  .option('--mode <mode>', MODES.join(', '), parseMode, 'medium')
  .option('--endings', 'also check the last vowel of each word')
  .option('--model <file>', 'another words model')
  .option('--mushaf <id>', 'whose pages, lines and juz are meant, such as indopak-16 (default: madinah-1421)')
  .addOption(packUpstream)
  .option('--cache <folder>', 'where packs are kept, or a folder that hifz media filled (default: ~/.cache/hifz)')
  .option('--json', 'print one line of JSON for each recording')
  .addOption(new Option('--csv', 'print a table with one row for each recording').conflicts('json'))
  .option('--html <file>', 'also write the marked pages as one report')
  .option('--jobs <count>', 'how many recordings are graded at once (default: one for each core)', parseCount)
  .action(async (_paths, _passage, options, { args }: Command) => (await import('./check')).check(args, options));

program
  .command('serve')
  .description('serve the web app, its models and reference audio')
  .addOption(new Option('--port <number>', '0 picks a free one').env('PORT').default(4114).argParser(parsePort))
  .option('--host <address>', '0.0.0.0 lets other devices connect', '127.0.0.1')
  .addOption(upstream)
  .addOption(reciterUpstream)
  .addOption(packUpstream)
  .option('--cache <folder>', 'where fetched audio, word clips and packs are kept (default: under ~/.cache/hifz)')
  .addOption(models)
  .option('--app <folder>', 'a build of the web app, instead of the bundled one')
  .action(async (options) => (await import('./serve')).serve(options));

program
  .command('media')
  .description('fill a folder with everything that a static host must serve')
  .argument('<folder>', 'files that are already there are kept')
  .argument('[passages...]', 'such as 1 78 2:1-5 juz30; the whole Quran if none is given')
  .option(
    '--reciter <ids>',
    `all, or some of ${RECITER_IDS.join(',')} (default: ${DEFAULT_RECITER}, and any with --reciter-upstream)`,
    addReciters,
  )
  .option('--no-audio', 'only the models and the packs')
  .addOption(upstream)
  .addOption(reciterUpstream)
  .addOption(packUpstream)
  .addOption(models)
  .action(async (folder, passages, options) => (await import('./media')).media(folder, passages, options));

// As in `hifz check --json ... | head -1`.
process.stdout.on('error', (error) => process.exit(codeOf(error) === 'EPIPE' ? 0 : 1));

program.parseAsync().catch((error: unknown) => {
  printError(messageOf(error));
  process.exitCode = 1;
});

// `npm run -s hifz -- ...`: the command line, straight from a checkout.
import { pathToFileURL } from 'node:url';
import { buildCli } from './setup/build.mjs';
import { install } from './setup/install.mjs';

install();
const cli = await buildCli();
// npm moves to the package's root, but relative paths mean what they did where the user typed them.
process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(cli).href);

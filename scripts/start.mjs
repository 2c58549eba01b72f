// `npm start`: `hifz serve` with the web app. Arguments are passed on.
import { buildWeb } from './setup/build.mjs';
import { install } from './setup/install.mjs';

install();
process.argv.splice(2, 0, 'serve', '--app', await buildWeb());
await import('./hifz.mjs');

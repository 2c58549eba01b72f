import { join } from 'node:path';
import { buildWeb } from '../../scripts/setup/build.mjs';
import { needs, root } from '../support';
import { serveMedia } from '../support/server';
import { CHECKS, type Check } from './checks';
import { openNetwork } from './network';
import { Phone } from './phone';

/** Each check starts from a fresh install. A failure leaves a picture of the screen in build/acceptance. */
async function runCheck(check: Check, number: number, serverUrl: string, appFolder: string) {
  const network = await openNetwork(serverUrl);
  const phone = new Phone(network);
  try {
    await check.run(phone);
    phone.assertPrivateAndSound(appFolder);
  } catch (error) {
    await phone.app?.page.screenshot({ path: join(root, 'build/acceptance', `${number}.png`) }).catch(() => undefined);
    throw error;
  } finally {
    await phone.close();
    await network.close();
  }
}

async function main() {
  const { skip } = needs('fixtures', 'ffmpeg', 'chromium');
  if (skip) throw new Error(`The acceptance checks cannot run: ${skip}.`);
  const asked = process.argv.slice(2).map(Number);
  if (asked.some((number) => !CHECKS[number - 1])) throw new Error(`The checks are numbered 1 to ${CHECKS.length}.`);

  const appFolder = process.env.HIFZ_WEB_BUILD ?? (await buildWeb());
  const server = await serveMedia({ appFolder });
  const tally = { passed: 0, failed: 0 };
  for (const number of asked.length > 0 ? asked : CHECKS.map((_, index) => index + 1)) {
    const check = CHECKS[number - 1];
    const finish = (outcome: keyof typeof tally, detail = '') => {
      tally[outcome]++;
      console.log(`${outcome.padEnd(8)}${number}. ${check.name}${detail}`);
    };
    await runCheck(check, number, server.url, appFolder).then(
      () => finish('passed'),
      (error) => finish('failed', `\n${error.stack}\n`),
    );
  }
  await server.close();
  console.log(`\n${tally.passed} passed, ${tally.failed} failed`);
  if (tally.failed > 0) process.exitCode = 1;
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});

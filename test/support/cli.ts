import { execFile } from 'node:child_process';
import { buildCli } from '../../scripts/setup/build.mjs';
import { packUpstream } from './packs';
import { listen } from './server';

/** Runs the built command. The sources of packs come from the fixtures, and never from the internet. */
export async function hifz(args: string[], cwd?: string) {
  const cli = await buildCli();
  const sources = await listen(packUpstream());
  const env = { ...process.env, HIFZ_UPSTREAM: sources.url, HIFZ_PACK_UPSTREAM: sources.url };
  return new Promise<{ status: number; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(process.execPath, [cli, ...args], { cwd, env, maxBuffer: 1 << 26 }, (_, stdout, stderr) =>
      resolve({ status: child.exitCode, stdout, stderr }),
    );
  }).finally(sources.close);
}

import { execFile } from 'node:child_process';
import { buildCli } from '../../scripts/setup/build.mjs';

/** Runs the built command. */
export async function hifz(args: string[], cwd?: string) {
  const cli = await buildCli();
  return new Promise<{ status: number; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(process.execPath, [cli, ...args], { cwd, maxBuffer: 1 << 26 }, (_, stdout, stderr) =>
      resolve({ status: child.exitCode, stdout, stderr }),
    );
  });
}

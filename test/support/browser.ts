import { chromium, type BrowserContext, type BrowserContextOptions, type Page } from 'playwright-core';
import { joinAudio, quiet, writeAudio } from './audio';
import { chromiumPath } from './needs';
import { tempFolder } from './temp';

export interface BrowserOptions extends BrowserContextOptions {
  /** What the microphone hears, from the start each time that it is opened. Left out, permission is denied. */
  microphone?: Float32Array;
  /** A folder from an earlier launch, to come back to the app's data with another recording. */
  profile?: string;
  /** For Chromium's command line. */
  flags?: string[];
}

export interface OpenBrowser {
  context: BrowserContext;
  page: Page;
  profile: string;
  close(): Promise<void>;
}

/** Real Chromium at phone size. */
export async function openBrowser(options: BrowserOptions = {}): Promise<OpenBrowser> {
  const { microphone, profile = tempFolder(), permissions = [], flags = [], ...contextOptions } = options;
  const args = ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream', ...flags];
  if (microphone) {
    // Chromium repeats the file's last block for ever, so that must be quiet.
    const file = writeAudio(joinAudio(quiet(0.3), microphone, quiet(1)));
    args.push(`--use-file-for-fake-audio-capture=${file}%noloop`);
  }
  const context = await chromium.launchPersistentContext(profile, {
    executablePath: chromiumPath,
    args,
    viewport: { width: 360, height: 740 },
    locale: 'en-GB',
    permissions: microphone ? ['microphone', ...permissions] : permissions,
    ...contextOptions,
  });
  return { context, page: context.pages()[0] ?? (await context.newPage()), profile, close: () => context.close() };
}

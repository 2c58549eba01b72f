import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { Page } from 'playwright-core';
import { writeAudio } from '../support';

/** WhatsApp's, Telegram's, an iPhone's, and two recorders'. */
const FORMATS = [
  ['opus', '-c:a libopus -application voip -b:a 16k -frame_duration 60'],
  ['ogg', '-c:a libopus -ar 48000 -b:a 32k'],
  ['m4a', '-c:a aac -ar 44100 -b:a 64k'],
  ['mp3', '-ar 44100 -ac 2 -b:a 96k'],
  ['wav', '-ar 22050'],
];

/** In each of the formats by turns. */
export function writeNote(samples: Float32Array, name: string, turn: number): string {
  const [extension, options] = FORMATS[turn % FORMATS.length];
  return writeAudio(samples, `${name}.${extension}`, options.split(' '));
}

export async function chooseNotes(page: Page, files: string[]) {
  const add = page.getByRole('button', { name: 'Add voice notes' });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), add.click()]);
  await chooser.setFiles(files);
}

export const dropFiles = (page: Page, files: string[]) =>
  page.evaluate(
    (dropped) => {
      const dataTransfer = new DataTransfer();
      for (const [name, bytes] of dropped) dataTransfer.items.add(new File([Uint8Array.fromBase64(bytes)], name));
      document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true }));
    },
    files.map((file) => [basename(file), readFileSync(file, 'base64')]),
  );

/** Until so many of the inbox's notes have had their turn. It needs `exposeServices`. */
export const notesChecked = (page: Page, count: number, timeout = 400_000) =>
  page.waitForFunction(
    `services.household.notes.listed.filter((note) => note.status !== 'waiting' && !note.named).length >= ${count}`,
    null,
    { timeout, polling: 200 },
  );

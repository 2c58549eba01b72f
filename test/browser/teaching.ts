import type { App } from './app';

/** On Recite, before recording. */
export async function switchOn(app: App, ...options: string[]) {
  await app.button('Options').click();
  for (const name of options) {
    const option = (checked: boolean) => app.page.getByRole('dialog').getByRole('switch', { name, checked });
    await option(false).click();
    await option(true).waitFor();
  }
  await app.inDialog('Close').click();
}

/** The names of the words that are marked on Recite, such as "Missed: …". */
export const liveMarks = (app: App): Promise<string[]> =>
  app.page
    .locator('[role=img]')
    .evaluateAll((words) => words.map((word) => word.ariaLabel).filter((name) => /^(Wrong|Missed|Extra): /.test(name)));

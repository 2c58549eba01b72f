/** Keeps a file name or an id from moving the cursor or changing colours. */
export const printable = (text: string) => text.replace(/\p{Cc}/gu, '\ufffd');

export const printError = (message: string) => console.error(`hifz: ${printable(message)}`);

const BAR_WIDTH = 30;

/** A bar on standard error, if that is a terminal. */
export function progressBar(label: string) {
  let shown = -1;
  return {
    update(fraction: number) {
      const percent = Math.floor(fraction * 100);
      if (!process.stderr.isTTY || percent === shown) return;
      shown = percent;
      const bar = '█'.repeat(Math.round(fraction * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
      process.stderr.write(`\r${label} ${bar} ${percent}%`);
    },
    clear() {
      if (shown >= 0) process.stderr.write('\r\x1b[K');
      shown = -1;
    },
  };
}

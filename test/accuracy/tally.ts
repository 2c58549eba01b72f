/** A table of shares. */
export class Tally {
  private readonly rows: Record<string, Record<string, [number, number]>> = {};

  add(row: string, column: string, count: number | boolean, outOf = 1): void {
    const cell = ((this.rows[row] ??= {})[column] ??= [0, 0]);
    cell[0] += Number(count);
    cell[1] += outOf;
  }

  toString(): string {
    const columns = [...new Set(Object.values(this.rows).flatMap(Object.keys))];
    const shown = ([count, outOf] = [0, 0]) =>
      outOf === 0 ? '' : `${Number(((100 * count) / outOf).toFixed(count < outOf / 10 ? 2 : 0))}% (${count}/${outOf})`;
    const body = Object.entries(this.rows).map(([name, cells]) => [name, ...columns.map((key) => shown(cells[key]))]);
    return [['', ...columns], ['', ...columns].map(() => '---'), ...body]
      .map((cells) => `| ${cells.join(' | ')} |`)
      .join('\n');
  }
}

/** A seeded choice, so that two models meet the same changes. */
export function picker(seed: string) {
  let state = [...seed].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 0x7fffffff, 7) || 1;
  return <T>(options: T[]): T | undefined => options[(state = (state * 48271) % 0x7fffffff) % options.length];
}

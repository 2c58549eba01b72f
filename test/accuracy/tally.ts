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

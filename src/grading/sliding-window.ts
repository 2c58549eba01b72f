/** The latest items of a stream, by their number from its start, so that memory stays flat. */
export class SlidingWindow<Item> {
  private readonly limit: number;
  private readonly items: Item[] = [];
  /** The number of the oldest item that is kept. */
  first = 0;

  constructor(limit: number) {
    this.limit = limit;
  }

  get length(): number {
    return this.first + this.items.length;
  }

  push(item: Item): void {
    if (this.items.push(item) < this.limit * 1.25) return;
    this.first += this.items.splice(0, this.items.length - this.limit).length;
  }

  slice(start: number, end = Infinity): Item[] {
    return this.items.slice(Math.max(0, start - this.first), Math.max(0, end - this.first));
  }
}

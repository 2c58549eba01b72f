/** Each item with its result, in the items' order. At most `ahead` are begun and not yet given, which bounds memory. */
export async function* mapInOrder<Item, Result>(
  items: Item[],
  ahead: number,
  work: (item: Item) => Promise<Result>,
): AsyncGenerator<[Item, Result]> {
  const begun: Promise<[Item, Result]>[] = [];
  for (const item of items) {
    begun.push(work(item).then((result) => [item, result]));
    if (begun.length >= ahead) yield begun.shift()!;
  }
  yield* begun;
}

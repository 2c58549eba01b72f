/** The consonants that both spellings write, so that they can be lined up. */
const skeleton = (word: string) =>
  word
    .replace('وأن لو', 'وألو') // 72:16, where the mushaf drops the ن
    .replace(/ة/g, 'ت')
    .replace(/ص/g, 'س')
    .replace(/[^بت-غف-ه]/g, '')
    .replace(/(.)\1+/g, '$1');

const isWord = (token: string) => /[ء-ي]/.test(token);

/** Groups an ayah's everyday spelling into one entry for each mushaf word. */
export function alignEveryday(mushafWords: string[], everydayText: string): string[] {
  const left = everydayText.split(/\s/).filter(isWord);
  const entries = mushafWords.map((word) => {
    const count = [1, 2, 3].find((n) => skeleton(left.slice(0, n).join(' ')) === skeleton(word));
    return left.splice(0, count ?? 0).join(' ');
  });
  if (left.length > 0 || entries.includes('')) throw new Error(`The spellings do not line up: ${everydayText}`);
  return entries;
}

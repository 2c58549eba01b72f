import escapeHtml from 'escape-html';

export class Html {
  constructor(readonly text: string) {}
}
type Part = string | Html | Html[] | null;

/** Escapes every value that is not itself made by this tag. */
export function markup(literals: TemplateStringsArray, ...values: Part[]): Html {
  const textOf = (part: Part): string =>
    Array.isArray(part) ? part.map(textOf).join('\n') : part instanceof Html ? part.text : escapeHtml(part ?? '');
  return new Html(literals.reduce((text, literal, index) => text + textOf(values[index - 1] ?? null) + literal));
}

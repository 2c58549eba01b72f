/** A fault in what the user gave, not in the program. The message is one line that names the cause. */
export class InputError extends Error {
  override name = 'InputError';
}

export const messageOf = (error: unknown): string =>
  (error instanceof Error ? error.message : String(error)).replace(/\s*[\r\n]\s*/g, ' ').trim();

export const codeOf = (error: unknown): unknown => (error instanceof Error && 'code' in error ? error.code : undefined);

/** `what` names the file, as the subject of a sentence. */
export function whyUnreadable(what: string, error: unknown): string {
  const cause = {
    ENOENT: 'does not exist',
    ENOTDIR: 'does not exist',
    EISDIR: 'is a folder, not a file',
    EACCES: 'cannot be read: permission denied',
  }[String(codeOf(error))];
  return `${what} ${cause ?? `cannot be read: ${messageOf(error)}`}.`;
}

/** For `.catch` on a file operation. */
export function unreadable(what: string): (error: unknown) => never {
  return (error) => {
    throw new InputError(whyUnreadable(what, error));
  };
}

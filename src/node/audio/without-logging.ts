/** The decoders print each fault as well as returning it, and have no switch for that. */
export function withoutLogging<T>(work: () => T): T {
  const { error, warn } = console;
  console.error = console.warn = () => {};
  try {
    return work();
  } finally {
    Object.assign(console, { error, warn });
  }
}

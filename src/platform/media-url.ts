const DEVELOPMENT_SERVER = 'http://localhost:4114';

/** Where a phone gets its models and reference audio. */
export function nativeMediaUrl(configured: string | undefined, { release }: { release: boolean }): string {
  if (!release) return configured || DEVELOPMENT_SERVER;
  if (!configured || !/^https:\/\/[^\s/?#]+[^\s?#]*$/.test(configured)) {
    const found = configured ? `it is "${configured}"` : 'it is not set';
    throw new Error(
      `A release build needs EXPO_PUBLIC_MEDIA_URL to be the https:// address of the media folder, but ${found}.`,
    );
  }
  return configured;
}

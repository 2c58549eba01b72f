/** Expo puts a hash of the content in the names of the web app's bundles and assets, so those never change. */
export const isHashedFile = (path: string): boolean => /[.-][0-9a-f]{32}(@\dx)?\.\w+$/.test(path);

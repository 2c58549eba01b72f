// Files that another app shares to the installed web app. The service worker keeps them until the page takes them.

export const SHARE_PATH = '/share';
const CACHE = 'shared-files';

export async function keepSharedFiles(request: Request): Promise<Response> {
  const cache = await caches.open(CACHE);
  await cache.put(`/${CACHE}/${crypto.randomUUID()}`, new Response(await request.blob(), { headers: request.headers }));
  return Response.redirect('/', 303);
}

export async function handOverSharedFiles(keep: (files: File[]) => Promise<void>): Promise<void> {
  if (!(await caches.has(CACHE))) return;
  const cache = await caches.open(CACHE);
  for (const key of await cache.keys()) {
    // React Native's types hide the browser's FormData here.
    const form = (await (await cache.match(key))?.formData()) as FormData | undefined;
    await keep([...(form?.values() ?? [])].filter((value) => value instanceof File));
    await cache.delete(key);
  }
}

/**
 * Loads a map from path to Blob that writes through to the browser's Cache
 * Storage, which has room for photos where localStorage does not.
 */
export async function loadPersistentBlobs() {
  const cache = await caches.open('fake-file-system');
  const blobs = new Map();
  const toCacheUrl = path => `/file?${new URLSearchParams({path})}`;

  for (const request of await cache.keys()) {
    const path = new URL(request.url).searchParams.get('path');
    const response = await cache.match(request);
    blobs.set(path, await response.blob());
  }

  return {
    keys: () => blobs.keys(),
    has: path => blobs.has(path),
    get: path => blobs.get(path),
    async set(path, blob) {
      blobs.set(path, blob);
      if (!path.startsWith('/tmp/')) {
        await cache.put(toCacheUrl(path), new Response(blob));
      }
    },
    async delete(path) {
      blobs.delete(path);
      await cache.delete(toCacheUrl(path));
    },
  };
}

import {deleteIfPresent} from './deleteIfPresent';
import {DeviceError} from './deviceError';

const TIMEOUT_MS = 15000;
// The server sends nothing until it has built an export, for which it allows five minutes.
const FILE_READ_TIMEOUT_MS = 5 * 60 * 1000;
const MAX_CACHE_KEY_LENGTH = 200;

export function createDownloads({fileSystem, fileUris, createUuid}) {
  // Android's share provider exposes the system's cache directory.
  const cacheDirectory = `${fileSystem.CachesDirectoryPath}/crewline`;
  const pendingImagesByUrl = new Map();

  // Each file gets a directory of its own, because the share sheet shows its name to the recipient.
  async function createCachePath(name) {
    const directory = `${cacheDirectory}/${createUuid()}`;
    await fileSystem.mkdir(directory);
    return `${directory}/${name.replace(/[/\\:*?"<>|]/g, '-')}`;
  }

  function startDownload({url, token, path, readTimeout = TIMEOUT_MS}) {
    return new Promise((resolve, reject) => {
      const {promise} = fileSystem.downloadFile({
        fromUrl: url,
        toFile: path,
        headers: {Authorization: `Bearer ${token}`},
        cacheable: false,
        connectionTimeout: TIMEOUT_MS,
        readTimeout,
        // When iOS could resume a broken download, it calls this and never
        // settles the promise.
        resumable: () => reject(new Error('download was interrupted')),
      });
      promise.then(resolve, reject);
    });
  }

  async function downloadToCache({name, ...request}) {
    const path = await createCachePath(name);
    const {statusCode, cause} = await startDownload({...request, path}).catch(
      error => ({cause: error}),
    );
    if (statusCode !== 200) {
      throw new DeviceError(
        'download_failed',
        `GET ${request.url} failed with status ${statusCode ?? 'none'}`,
        {status: statusCode, cause},
      );
    }
    return path;
  }

  async function cacheImage({url, token}) {
    const cacheKey = url.replace(/\W/g, '-').slice(-MAX_CACHE_KEY_LENGTH);
    // iOS appends ".png" to a local image path that has no extension.
    const path = `${cacheDirectory}/${cacheKey}.jpg`;
    if (!(await fileSystem.exists(path))) {
      // Android writes in place, so only a complete file gets the final name.
      const downloadPath = await downloadToCache({url, token, name: 'image'});
      await fileSystem.moveFile(downloadPath, path);
    }
    return {uri: fileUris.toUri(path)};
  }

  return {
    async downloadFile({url, token, name, type}) {
      const path = await downloadToCache({
        url,
        token,
        name,
        readTimeout: FILE_READ_TIMEOUT_MS,
      });
      return {uri: fileUris.toUri(path), name, type};
    },

    /** Downloads each `url` once, so that the image also shows offline. */
    loadImageSource({url, token}) {
      if (!pendingImagesByUrl.has(url)) {
        pendingImagesByUrl.set(
          url,
          cacheImage({url, token}).finally(() =>
            pendingImagesByUrl.delete(url),
          ),
        );
      }
      return pendingImagesByUrl.get(url);
    },

    clearCache: () => deleteIfPresent(fileSystem, cacheDirectory),
  };
}

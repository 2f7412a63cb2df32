/**
 * Stands in for @dr.pogodin/react-native-fs.
 *
 * @param {object} options
 * @param {Map<string, Blob>} options.blobsByPath Its set and delete may be async.
 * @param {typeof fetch} options.fetchUrl Answers downloadFile.
 */
export function createFakeFileSystem({blobsByPath, fetchUrl}) {
  const listPaths = () => [...blobsByPath.keys()];
  const listPathsUnder = root =>
    listPaths().filter(path => path === root || path.startsWith(`${root}/`));

  function readBlob(path) {
    if (!blobsByPath.has(path)) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return blobsByPath.get(path);
  }

  async function writeBlob(path, blob) {
    await blobsByPath.set(path, blob);
  }

  async function unlink(root) {
    const paths = listPathsUnder(root);
    if (paths.length === 0) {
      throw new Error(`ENOENT: no such file or directory, unlink '${root}'`);
    }
    await Promise.all(paths.map(path => blobsByPath.delete(path)));
  }

  async function download({fromUrl, toFile, headers}) {
    const response = await fetchUrl(fromUrl, {headers, cache: 'no-store'});
    if (response.ok) {
      await writeBlob(toFile, await response.blob());
    }
    return {statusCode: response.status};
  }

  return {
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    // A directory exists while a path lies under it.
    mkdir: async () => {},
    exists: async path => listPathsUnder(path).length > 0,
    stat: async path => ({size: readBlob(path).size}),
    writeFile: (path, text) => writeBlob(path, new Blob([text])),
    copyFile: async (source, target) => writeBlob(target, readBlob(source)),
    async moveFile(source, target) {
      await writeBlob(target, readBlob(source));
      await unlink(source);
    },
    unlink,
    downloadFile: options => ({promise: download(options)}),

    listPaths,
    readBlob,
    writeBlob,
  };
}

import {createCachePath, getCacheDirectory} from './cacheDirectory';

export function createFiles({fileSystem, fileUris, createUuid}) {
  // The iOS documents path changes with each app update, so callers persist a
  // receipt's name and never its path.
  const receiptDirectory = `${fileSystem.DocumentDirectoryPath}/receipts`;
  const getReceiptPath = name => `${receiptDirectory}/${name}`;

  async function deleteIfPresent(path) {
    if (await fileSystem.exists(path)) {
      await fileSystem.unlink(path);
    }
  }

  return {
    /** Copies `file` to where the system cannot purge it, and returns its name. */
    async keepReceipt(file) {
      const name = `${createUuid()}.jpg`;
      await fileSystem.mkdir(receiptDirectory, {
        NSURLIsExcludedFromBackupKey: true,
      });
      await fileSystem.copyFile(
        fileUris.toPath(file.uri),
        getReceiptPath(name),
      );
      return name;
    },

    resolveReceipt: name => ({
      uri: fileUris.toUri(getReceiptPath(name)),
      name,
      type: 'image/jpeg',
    }),
    hasReceipt: name => fileSystem.exists(getReceiptPath(name)),
    deleteReceipt: name => deleteIfPresent(getReceiptPath(name)),
    toFormDataPart: fileUris.toFormDataPart,

    async writeTextFile({name, type, text}) {
      const path = await createCachePath({fileSystem, createUuid}, name);
      await fileSystem.writeFile(path, text, 'utf8');
      return {uri: fileUris.toUri(path), name, type};
    },

    /** Deletes downloads and written files. Kept receipts stay. */
    clearCache: () => deleteIfPresent(getCacheDirectory(fileSystem)),
  };
}

import {deleteIfPresent} from './deleteIfPresent';

export function createFiles({fileSystem, fileUris, createUuid}) {
  // The iOS documents path changes with each app update, so callers persist a
  // receipt's name and never its path.
  const receiptDirectory = `${fileSystem.DocumentDirectoryPath}/receipts`;
  const getReceiptPath = name => `${receiptDirectory}/${name}`;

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
    deleteReceipt: name => deleteIfPresent(fileSystem, getReceiptPath(name)),
    toFormDataPart: fileUris.toFormDataPart,
  };
}

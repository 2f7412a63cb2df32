/** Deletes a file or a directory. The library's `unlink` rejects when `path` does not exist. */
export async function deleteIfPresent(fileSystem, path) {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
}

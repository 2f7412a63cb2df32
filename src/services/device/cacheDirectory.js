/** Inside the system's cache directory, which Android's share provider exposes. */
export function getCacheDirectory(fileSystem) {
  return `${fileSystem.CachesDirectoryPath}/crewline`;
}

/**
 * Returns a new path that ends in `name`. Each gets a directory of its own,
 * because the share sheet shows the file's name to the recipient.
 */
export async function createCachePath({fileSystem, createUuid}, name) {
  const directory = `${getCacheDirectory(fileSystem)}/${createUuid()}`;
  await fileSystem.mkdir(directory);
  return `${directory}/${name.replace(/[/\\:*?"<>|]/g, '-')}`;
}

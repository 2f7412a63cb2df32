/** Stands in for file:// URIs, which a page can neither show nor upload. */
export function createBlobUris(blobsByPath) {
  const pathsByUri = new Map();
  const urisByPath = new Map();

  function toUri(path) {
    if (!blobsByPath.has(path)) {
      return `file://${path}`;
    }
    if (!urisByPath.has(path)) {
      const uri = URL.createObjectURL(blobsByPath.get(path));
      urisByPath.set(path, uri);
      pathsByUri.set(uri, path);
    }
    return urisByPath.get(path);
  }

  const toPath = uri => pathsByUri.get(uri) ?? uri;

  async function toFormDataPart({uri, name, type}) {
    const blob = blobsByPath.get(toPath(uri));
    if (!blob) {
      throw new Error(`no file at ${uri}`);
    }
    return new File([blob], name, {type});
  }

  return {toUri, toPath, toFormDataPart};
}

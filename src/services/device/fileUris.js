/**
 * A file on the phone. Its `uri` is valid only for this run of the app.
 *
 * @typedef {{uri: string, name: string, type: string}} LocalFile
 */

/**
 * Pickers, images, uploads and the share sheet use percent-encoded file:// URIs,
 * while the file system library takes plain paths.
 */
export const fileUris = {
  toUri: path => `file://${path.split('/').map(encodeURIComponent).join('/')}`,
  toPath: uri => decodeURIComponent(uri.replace(/^file:\/\//, '')),
  // React Native's FormData streams a part of this shape from disk.
  toFormDataPart: async ({uri, name, type}) => ({uri, name, type}),
};

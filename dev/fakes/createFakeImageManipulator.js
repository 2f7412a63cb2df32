/**
 * Stands in for expo-image-manipulator. `codec.decode(blob)` resolves to an
 * upright bitmap, and `codec.encodeJpeg(bitmap, size, quality)` to a Blob.
 */
export function createFakeImageManipulator({codec, disk}) {
  function createImage(bitmap, {width, height}) {
    return {
      bitmap,
      width,
      height,
      async saveAsync({compress}) {
        const blob = await codec.encodeJpeg(bitmap, {width, height}, compress);
        return {uri: await disk.saveTemporary(blob, 'image.jpg')};
      },
      release() {},
    };
  }

  function manipulate(source) {
    let targetSize = null;
    return {
      resize(size) {
        targetSize = size;
      },
      async renderAsync() {
        const bitmap =
          typeof source === 'string'
            ? await codec.decode(disk.read(source))
            : source.bitmap;
        return createImage(bitmap, targetSize ?? bitmap);
      },
      release() {},
    };
  }

  return {ImageManipulator: {manipulate}, SaveFormat: {JPEG: 'jpeg'}};
}

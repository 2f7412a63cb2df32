import {File} from 'node:buffer';

// EXIF orientations 5 to 8 store the picture turned by a quarter.
const FIRST_TRANSPOSED_ORIENTATION = 5;

/** An image file whose content is its own description, padded to `byteCount`. */
export function createFakeImageFile({
  name = 'photo.jpg',
  type = 'image/jpeg',
  width = 400,
  height = 300,
  orientation = 1,
  bytesPerPixel = 0.3,
  byteCount = 0,
  isImage = true,
}) {
  const content = isImage
    ? JSON.stringify({width, height, orientation, bytesPerPixel})
    : 'not an image';
  return new File([content.padEnd(byteCount)], name, {type});
}

/** Models a JPEG's size as proportional to its pixel count and its quality. */
export const fakeImageCodec = {
  async decode(blob) {
    const image = JSON.parse(await blob.text());
    return image.orientation >= FIRST_TRANSPOSED_ORIENTATION
      ? {...image, width: image.height, height: image.width}
      : image;
  },

  async encodeJpeg({bytesPerPixel}, {width, height}, quality) {
    const byteCount = Math.ceil(width * height * bytesPerPixel * quality);
    return createFakeImageFile({width, height, bytesPerPixel, byteCount});
  },
};

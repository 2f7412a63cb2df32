import {DeviceError} from './deviceError';

export const MAX_RECEIPT_BYTES = 1000000;

// Limiting the area, not the longer side, keeps a long till receipt legible.
// The last step fits even when every pixel is noise.
const COMPRESSION_STEPS = [
  {maxPixelCount: 4000000, quality: 0.8},
  {maxPixelCount: 4000000, quality: 0.6},
  {maxPixelCount: 2000000, quality: 0.6},
  {maxPixelCount: 1000000, quality: 0.6},
  {maxPixelCount: 300000, quality: 0.5},
];

const TYPES_WITH_TRANSPARENCY = ['image/gif', 'image/png', 'image/webp'];

/** `imageFlattener` is the app's own Android module, and is absent on iOS. */
export function createReceiptCompressor({
  imageManipulator: {ImageManipulator, SaveFormat},
  imageFlattener,
  fileSystem,
  fileUris,
}) {
  async function renderImage(source, size) {
    const context = ImageManipulator.manipulate(source);
    try {
      if (size) {
        context.resize(size);
      }
      return await context.renderAsync();
    } finally {
      context.release();
    }
  }

  // Android would encode a transparent background as black, which hides black text.
  async function getOpaqueUri({uri, type}) {
    if (!imageFlattener || !TYPES_WITH_TRANSPARENCY.includes(type)) {
      return uri;
    }
    const path = await imageFlattener.flattenImage(fileUris.toPath(uri));
    return fileUris.toUri(path);
  }

  async function decodeImage(file) {
    try {
      return await renderImage(await getOpaqueUri(file));
    } catch (cause) {
      throw new DeviceError('unreadable_image', `cannot decode ${file.uri}`, {
        cause,
      });
    }
  }

  async function saveJpeg(original, {maxPixelCount, quality}) {
    const image = await renderImage(original, fitSize(original, maxPixelCount));
    try {
      const {uri} = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return uri;
    } finally {
      image.release();
    }
  }

  return {
    /**
     * Always encodes again, even a small JPEG: decoding applies the EXIF
     * orientation to the pixels, and encoding drops the photo's location.
     */
    async compress(file) {
      const original = await decodeImage(file);
      try {
        for (const step of COMPRESSION_STEPS) {
          const uri = await saveJpeg(original, step);
          const path = fileUris.toPath(uri);
          const {size} = await fileSystem.stat(path);
          if (size <= MAX_RECEIPT_BYTES) {
            return {uri, name: 'receipt.jpg', type: 'image/jpeg'};
          }
          await fileSystem.unlink(path);
        }
      } finally {
        original.release();
      }
      throw new DeviceError(
        'unreadable_image',
        `${file.uri} exceeds ${MAX_RECEIPT_BYTES} bytes after compression`,
      );
    },
  };
}

function fitSize({width, height}, maxPixelCount) {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}

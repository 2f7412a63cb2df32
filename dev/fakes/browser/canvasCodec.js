/** Like the native decoders, the browser applies the EXIF orientation. */
export const canvasCodec = {
  decode: blob => createImageBitmap(blob),

  encodeJpeg(bitmap, {width, height}, quality) {
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
    return canvas.convertToBlob({type: 'image/jpeg', quality});
  },
};

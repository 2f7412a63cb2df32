// An APP1 segment whose only EXIF entry is orientation 6: rotate 90 degrees clockwise.
const ORIENTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** Returns a JPEG of 4000 by 3000 pixels of noise, well above 1 MB, with EXIF orientation 6. */
async function createRotatedPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, {width: 4000, height: 3000});
    const context = canvas.getContext('2d');
    const tile = context.createImageData(500, 500);
    tile.data.set(tile.data.map(() => 64 + Math.random() * 192));
    for (let index = 0; index < 48; index += 1) {
      context.putImageData(
        tile,
        (index % 8) * 500,
        Math.floor(index / 8) * 500,
      );
    }
    return canvas.toDataURL('image/jpeg', 0.6);
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([
    jpeg.subarray(0, 2),
    ORIENTATION_SEGMENT,
    jpeg.subarray(2),
  ]);
}

/** Returns the pixel size in the frame header of a baseline JPEG, which EXIF does not affect. */
function readJpegSize(jpeg) {
  const frameIndex = jpeg.indexOf('ffc00011', 0, 'hex');
  return {
    height: jpeg.readUInt16BE(frameIndex + 5),
    width: jpeg.readUInt16BE(frameIndex + 7),
  };
}

module.exports = {createRotatedPhoto, readJpegSize};

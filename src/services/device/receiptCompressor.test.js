import {createTestServices} from '../../../dev/fakes/createTestServices';
import {createFakeImageFile} from '../../../dev/fakes/jest/fakeImageCodec';
import {fileUris} from './fileUris';
import {MAX_RECEIPT_BYTES} from './receiptCompressor';

let services;
let fakes;

beforeEach(() => {
  ({services, fakes} = createTestServices());
});

async function compressImage(image) {
  fakes.imagePicker.setNextImage(image);
  const {file} = await services.imagePicker.pickImage('library');
  const receipt = await services.receiptCompressor.compress(file);
  const blob = fakes.fileSystem.readBlob(fileUris.toPath(receipt.uri));
  const {width, height, orientation} = JSON.parse(await blob.text());
  return {type: blob.type, byteCount: blob.size, width, height, orientation};
}

test.each([
  ['a smooth photo', 0.2],
  ['a detailed photo', 0.7],
  ['noise', 3],
])('%s of 4000 by 3000 fits the limit', async (_, bytesPerPixel) => {
  const actual = await compressImage({
    width: 4000,
    height: 3000,
    bytesPerPixel,
  });

  expect(actual.byteCount).toBeLessThanOrEqual(MAX_RECEIPT_BYTES);
});

test('a 4000 by 3000 JPEG with EXIF orientation 6 becomes upright', async () => {
  const expected = {width: 1732, height: 2309, orientation: 1};

  const actual = await compressImage({
    width: 4000,
    height: 3000,
    orientation: 6,
  });

  expect(actual).toMatchObject(expected);
});

test('a HEIC of 3 MB becomes a JPEG', async () => {
  const actual = await compressImage({
    name: 'IMG_0001.HEIC',
    type: 'image/heic',
    byteCount: 3000000,
  });

  expect(actual.type).toBe('image/jpeg');
});

test('a small image is not enlarged', async () => {
  const expected = {width: 640, height: 480};

  expect(await compressImage(expected)).toMatchObject(expected);
});

test('a long till receipt keeps its width', async () => {
  const actual = await compressImage({width: 600, height: 6000});

  expect(actual.width).toBe(600);
});

test('attempts that were too large are deleted', async () => {
  await compressImage({width: 4000, height: 3000, bytesPerPixel: 3});

  const actual = fakes.fileSystem
    .listPaths()
    .map(path => path.split('/').pop());

  expect(actual).toEqual(['photo.jpg', 'image.jpg']);
});

test('a file that is no image rejects with unreadable_image', async () => {
  await expect(compressImage({isImage: false})).rejects.toMatchObject({
    code: 'unreadable_image',
  });
});

describe("with Android's image flattener", () => {
  const FLATTENED_WIDTH = 123;

  beforeEach(() => {
    fakes.imageFlattener = {
      async flattenImage() {
        const copy = createFakeImageFile({width: FLATTENED_WIDTH});
        await fakes.fileSystem.writeBlob('/caches/opaque.png', copy);
        return '/caches/opaque.png';
      },
    };
    ({services} = createTestServices({fakes}));
  });

  test('a PNG is encoded from its opaque copy', async () => {
    const actual = await compressImage({type: 'image/png', width: 400});

    expect(actual.width).toBe(FLATTENED_WIDTH);
  });

  test('a JPEG is not copied, which would drop its EXIF orientation', async () => {
    const actual = await compressImage({type: 'image/jpeg', width: 400});

    expect(actual.width).toBe(400);
  });
});

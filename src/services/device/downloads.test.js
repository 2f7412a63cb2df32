import {createTestServices} from '../../../dev/fakes/createTestServices';
import {fileUris} from './fileUris';

const IMAGE = {url: 'https://a.test/expenses/1/receipt', token: 'token-1'};
const REPORT = {
  url: 'https://a.test/report',
  token: 'token-1',
  name: 'hours.csv',
  type: 'text/csv',
};

let services;
let fakes;
let downloadFile;

beforeEach(() => {
  ({services, fakes} = createTestServices());
  downloadFile = jest.spyOn(fakes.fileSystem, 'downloadFile');
});

test('the response is saved to the returned file', async () => {
  fakes.fileSystem.setDownload('/report', {text: 'a,b'});

  const {uri} = await services.files.downloadFile(REPORT);

  const actual = await fakes.fileSystem.readBlob(fileUris.toPath(uri)).text();
  expect(actual).toBe('a,b');
});

test('the token is sent as a header', async () => {
  await services.files.downloadFile(REPORT);

  expect(downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: REPORT.url,
    headers: {Authorization: 'Bearer token-1'},
  });
});

test('a refusal rejects with its status', async () => {
  fakes.fileSystem.setDownload('/report', {status: 403});

  await expect(services.files.downloadFile(REPORT)).rejects.toMatchObject({
    code: 'download_failed',
    status: 403,
  });
});

test('a network failure rejects with no status', async () => {
  downloadFile.mockImplementation(() => ({
    promise: Promise.reject(new Error('offline')),
  }));

  await expect(services.files.downloadFile(REPORT)).rejects.toMatchObject({
    code: 'download_failed',
    status: undefined,
  });
});

test('a download that iOS leaves resumable rejects', async () => {
  downloadFile.mockImplementation(({resumable}) => {
    resumable();
    return {promise: new Promise(() => {})};
  });

  await expect(services.files.downloadFile(REPORT)).rejects.toMatchObject({
    code: 'download_failed',
  });
});

test('a loaded image is not downloaded again after a restart', async () => {
  await services.files.loadImageSource(IMAGE);

  await createTestServices({fakes}).services.files.loadImageSource(IMAGE);

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('concurrent loads of an image share one download', async () => {
  await Promise.all([IMAGE, IMAGE].map(services.files.loadImageSource));

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('a new version of an image has its own file', async () => {
  const first = await services.files.loadImageSource(IMAGE);

  const second = await services.files.loadImageSource({
    ...IMAGE,
    url: `${IMAGE.url}?version=2`,
  });

  expect(second.uri).not.toBe(first.uri);
});

test('a partly written image is downloaded again', async () => {
  downloadFile.mockImplementationOnce(({toFile}) => ({
    promise: fakes.fileSystem
      .writeFile(toFile, 'half')
      .then(() => Promise.reject(new Error('connection reset'))),
  }));
  await expect(services.files.loadImageSource(IMAGE)).rejects.toThrow();

  await services.files.loadImageSource(IMAGE);

  expect(downloadFile).toHaveBeenCalledTimes(2);
});

test('a file download waits five minutes for the server to build it', async () => {
  await services.files.downloadFile(REPORT);

  expect(downloadFile.mock.lastCall[0].readTimeout).toBe(300_000);
});

test("a file's URI is percent-encoded", async () => {
  const actual = await services.files.downloadFile({
    ...REPORT,
    name: 'März #1.csv',
  });

  expect(actual.uri).toMatch(/^file:\/\/\/caches\/.+\/M%C3%A4rz%20%231\.csv$/);
});

test('a slash in a name does not leave the directory', async () => {
  const {uri} = await services.files.downloadFile({
    ...REPORT,
    name: '../a/b.csv',
  });

  expect(fileUris.toPath(uri).split('/').pop()).toBe('..-a-b.csv');
});

test('clearCache deletes the downloads', async () => {
  await services.files.downloadFile(REPORT);

  await services.files.clearCache();

  expect(fakes.fileSystem.listPaths()).toEqual([]);
});

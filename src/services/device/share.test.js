import {createTestServices} from '../../../dev/fakes/createTestServices';

let services;
let fakes;

beforeEach(() => {
  ({services, fakes} = createTestServices());
});

test('a downloaded file reaches the share sheet unchanged', async () => {
  const expected = {name: 'März.csv', type: 'text/csv', text: '\uFEFFä,b'};
  fakes.fileSystem.setDownload('/report', {text: expected.text});
  const file = await services.files.downloadFile({
    url: 'https://a.test/report',
    name: expected.name,
    type: expected.type,
  });

  await services.share.shareFile(file);

  expect(fakes.share.shared).toEqual([expected]);
});

test('closing the sheet is no error', async () => {
  fakes.share.cancelNext();

  await expect(
    services.share.shareText({message: 'Join'}),
  ).resolves.toBeUndefined();
});

test('a failure of the sheet rejects', async () => {
  jest.spyOn(fakes.share, 'open').mockRejectedValue(new Error('activityError'));

  await expect(services.share.shareText({message: 'Join'})).rejects.toThrow(
    'activityError',
  );
});

import {createTestServices} from '../../../dev/fakes/createTestServices';

let services;
let fakes;

beforeEach(() => {
  ({services, fakes} = createTestServices());
});

test('a written file reaches the share sheet unchanged', async () => {
  const expected = {name: 'März.csv', type: 'text/csv', text: '\uFEFFä,b'};

  await services.share.shareFile(await services.files.writeTextFile(expected));

  expect(fakes.share.shared).toEqual([expected]);
});

test('a completed share resolves to shared', async () => {
  expect(await services.share.shareText({message: 'Join'})).toBe('shared');
});

test('closing the sheet resolves to cancelled', async () => {
  fakes.share.cancelNext();

  expect(await services.share.shareText({message: 'Join'})).toBe('cancelled');
});

test('a failure of the sheet rejects', async () => {
  jest.spyOn(fakes.share, 'open').mockRejectedValue(new Error('activityError'));

  await expect(services.share.shareText({message: 'Join'})).rejects.toThrow(
    'activityError',
  );
});

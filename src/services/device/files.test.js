import {createTestServices} from '../../../dev/fakes/createTestServices';

let services;
let fakes;

beforeEach(() => {
  ({services, fakes} = createTestServices());
});

async function keepPhoto() {
  const {file} = await services.imagePicker.pickImage('library');
  return services.files.keepReceipt(file);
}

test('a kept receipt outlives clearCache', async () => {
  const name = await keepPhoto();

  await services.files.clearCache();

  expect(await services.files.hasReceipt(name)).toBe(true);
});

test('a receipt resolves after the documents path changed', async () => {
  const name = await keepPhoto();

  fakes.fileSystem.DocumentDirectoryPath = '/updated/documents';
  const actual = createTestServices({fakes}).services.files.resolveReceipt(
    name,
  );

  expect(actual.uri).toBe(`file:///updated/documents/receipts/${name}`);
});

test('deleteReceipt removes the file', async () => {
  const name = await keepPhoto();

  await services.files.deleteReceipt(name);

  expect(await services.files.hasReceipt(name)).toBe(false);
});

test('deleting an absent receipt is no error', async () => {
  await expect(services.files.deleteReceipt('a.jpg')).resolves.toBeUndefined();
});

test('a form part holds only uri, name and type', async () => {
  const expected = {uri: 'file:///a.csv', name: 'a.csv', type: 'text/csv'};

  const actual = await services.files.toFormDataPart({...expected, size: 3});

  expect(actual).toEqual(expected);
});

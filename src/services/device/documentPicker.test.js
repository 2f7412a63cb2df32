import {createTestServices} from '../../../dev/fakes/createTestServices';

let services;
let fakes;

beforeEach(() => {
  ({services, fakes} = createTestServices());
});

test('a picked file is returned as its local copy', async () => {
  const uri = 'file:///caches/1/people.csv';
  fakes.documentPicker.setNextDocument({name: 'people.csv', text: 'a,b'});
  jest
    .spyOn(fakes.documentPicker, 'keepLocalCopy')
    .mockResolvedValue([{status: 'success', localUri: uri}]);

  expect(await services.documentPicker.pickSpreadsheet()).toEqual({
    status: 'picked',
    file: {uri, name: 'people.csv', type: 'application/octet-stream', size: 3},
  });
});

test('closing the picker maps to cancelled', async () => {
  fakes.documentPicker.setNextDocument(null);

  const actual = await services.documentPicker.pickSpreadsheet();

  expect(actual).toEqual({status: 'cancelled'});
});

test('another error of the picker maps to failed', async () => {
  jest
    .spyOn(fakes.documentPicker, 'pick')
    .mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  const actual = await services.documentPicker.pickSpreadsheet();

  expect(actual).toEqual({status: 'failed'});
});

test('a failed copy maps to failed', async () => {
  fakes.documentPicker.setNextDocument({name: 'people.csv', text: 'a,b'});
  jest
    .spyOn(fakes.documentPicker, 'keepLocalCopy')
    .mockResolvedValue([{status: 'error', copyError: 'no space left'}]);

  const actual = await services.documentPicker.pickSpreadsheet();

  expect(actual).toEqual({status: 'failed'});
});

test('the picker offers xlsx workbooks', async () => {
  fakes.documentPicker.setNextDocument(null);
  const pick = jest.spyOn(fakes.documentPicker, 'pick');

  await services.documentPicker.pickSpreadsheet();

  expect(pick.mock.calls[0][0].type).toContain(fakes.documentPicker.types.xlsx);
});

import {Platform} from 'react-native';
import {createTestServices} from '../../../dev/fakes/createTestServices';

let services;
let fakes;

beforeEach(() => {
  ({services, fakes} = createTestServices());
});

afterEach(() => jest.restoreAllMocks());

test.each(['camera', 'library'])('the %s gives a local file', async source => {
  const expected = {
    status: 'picked',
    file: {
      uri: expect.stringMatching(/^file:\/\//),
      name: 'photo.jpg',
      type: 'image/jpeg',
    },
  };

  expect(await services.imagePicker.pickImage(source)).toEqual(expected);
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others'}, 'failed'],
  [{assets: []}, 'failed'],
])('the response %j maps to %s', async (response, status) => {
  jest.spyOn(fakes.imagePicker, 'launchCamera').mockResolvedValue(response);

  expect(await services.imagePicker.pickImage('camera')).toEqual({status});
});

test('a rejection of the library maps to failed', async () => {
  jest
    .spyOn(fakes.imagePicker, 'launchImageLibrary')
    .mockRejectedValue(new Error('no activity'));

  const actual = await services.imagePicker.pickImage('library');

  expect(actual).toEqual({status: 'failed'});
});

test.each([
  ['ios', 'camera', 'blocked'],
  ['ios', 'library', 'picked'],
  ['android', 'camera', 'picked'],
])(
  'without camera permission on %s, the %s gives %s',
  async (platform, source, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(fakes.permissions, 'request').mockResolvedValue('blocked');

    const actual = await services.imagePicker.pickImage(source);

    expect(actual.status).toBe(expected);
  },
);

import {createTestServices} from '../../../dev/fakes/createTestServices';

let services;
let fakes;

beforeEach(() => {
  ({services, fakes} = createTestServices());
});

test('a saved token is read after a restart', async () => {
  await services.keychain.saveToken('token-1');

  const restarted = createTestServices({fakes}).services;

  expect(await restarted.keychain.readToken()).toBe('token-1');
});

test('the token is not written to key-value storage', async () => {
  await services.keychain.saveToken('token-1');

  const keys = await fakes.storage.getAllKeys();
  const actual = await Promise.all(keys.map(fakes.storage.getItem));

  expect(actual).not.toContain('token-1');
});

test('a token that outlived an uninstall is ignored', async () => {
  await services.keychain.saveToken('token-1');

  await fakes.storage.multiRemove(await fakes.storage.getAllKeys());

  expect(await services.keychain.readToken()).toBeNull();
});

test('a keychain that cannot be read means signed out', async () => {
  await services.keychain.saveToken('token-1');

  fakes.keychain.setFailing(true);

  expect(await services.keychain.readToken()).toBeNull();
});

test('saveToken rejects when the library resolves to false', async () => {
  jest.spyOn(fakes.keychain, 'setGenericPassword').mockResolvedValue(false);

  await expect(services.keychain.saveToken('token-1')).rejects.toThrow(
    'keychain did not store the token',
  );
});

test('signing out holds when the keychain fails to delete', async () => {
  await services.keychain.saveToken('token-1');

  fakes.keychain.setFailing(true);
  await services.keychain.clearToken();
  fakes.keychain.setFailing(false);

  expect(await services.keychain.readToken()).toBeNull();
});

test('clearToken rejects when the token stays readable', async () => {
  fakes.keychain.setFailing(true);
  jest.spyOn(fakes.storage, 'removeItem').mockRejectedValue(new Error('full'));

  await expect(services.keychain.clearToken()).rejects.toThrow(
    'keychain is unavailable',
  );
});

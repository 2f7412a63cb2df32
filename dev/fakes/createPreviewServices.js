import {createServices} from '../../src/services/device/createServices';
import {createBlobUris} from './browser/blobUris';
import {canvasCodec} from './browser/canvasCodec';
import {DateTimeInput} from './browser/DateTimeInput';
import {chooseFile, saveFile} from './browser/fileDialogs';
import {loadPersistentBlobs} from './browser/persistentBlobs';
import {SelectInput} from './browser/SelectInput';
import {createFakeFileSystem} from './createFakeFileSystem';
import {createFakeLocalize} from './createFakeLocalize';
import {createSharedFakes} from './createSharedFakes';

const blobsByPath = await loadPersistentBlobs();

/**
 * Builds the real adapters on fakes that survive a reload. End-to-end tests
 * control the fakes through `window.crewlineFakes`.
 */
export function createPreviewServices() {
  const fakes = createSharedFakes({
    storageStore: window.localStorage,
    keychainStore: window.localStorage,
    fileSystem: createFakeFileSystem({
      blobsByPath,
      fetchUrl: (url, options) => window.fetch(url, options),
    }),
    fileUris: createBlobUris(blobsByPath),
    crypto: window.crypto,
    codec: canvasCodec,
    chooseImage: () => chooseFile('image/*'),
    chooseDocument: () => chooseFile('.csv,.xlsx,text/csv,text/plain'),
    onFileShared: saveFile,
  });

  const reportConnection = () => fakes.network.setConnected(navigator.onLine);
  window.addEventListener('online', reportConnection);
  window.addEventListener('offline', reportConnection);
  reportConnection();
  fakes.linking.setInitialUrl(takeInitialUrl());
  window.crewlineFakes = fakes;

  return createServices({
    ...fakes,
    build: {variables: {SERVER_URL: window.location.origin}, isRelease: false},
    localize: createFakeLocalize({
      languages: navigator.languages,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    DateTimePicker: DateTimeInput,
    OptionPicker: SelectInput,
  });
}

/** Reads the page's path as a deep link, and resets it so a reload opens Home. */
function takeInitialUrl() {
  const {pathname, search} = window.location;
  if (pathname === '/') {
    return null;
  }
  window.history.replaceState(null, '', '/');
  return `crewline:/${pathname}${search}`;
}

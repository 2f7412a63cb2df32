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
 * Builds the real adapters on fakes that keep their data in `store`. End-to-end
 * tests control the fakes through `window.crewlineFakes`.
 */
export function createPreviewServices({store, initialUrl}) {
  const fakes = createSharedFakes({
    storageStore: store,
    keychainStore: store,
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
  window.ononline = reportConnection;
  window.onoffline = reportConnection;
  reportConnection();
  fakes.linking.setInitialUrl(initialUrl);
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

import {createFakeDocumentPicker} from './createFakeDocumentPicker';
import {createFakeImageManipulator} from './createFakeImageManipulator';
import {createFakeImagePicker} from './createFakeImagePicker';
import {createFakeKeychain} from './createFakeKeychain';
import {createFakeLinking} from './createFakeLinking';
import {createFakeNetwork} from './createFakeNetwork';
import {createFakeNotifee, fakeNotifeeEnums} from './createFakeNotifee';
import {createFakePush} from './createFakePush';
import {createFakeShare} from './createFakeShare';
import {createFakeStorage} from './createFakeStorage';

/** Builds the fakes that Jest and the preview share, on the host's own parts. */
export function createSharedFakes({
  storageStore,
  keychainStore,
  fileSystem,
  fileUris,
  crypto,
  codec,
  chooseImage,
  chooseDocument,
  onFileShared,
}) {
  const disk = createDisk({fileSystem, fileUris, crypto});
  const imagePicker = createFakeImagePicker({chooseImage, disk});

  return {
    crypto,
    fileSystem,
    fileUris,
    imagePicker,
    permissions: imagePicker.permissions,
    documentPicker: createFakeDocumentPicker({chooseDocument, disk}),
    imageManipulator: createFakeImageManipulator({codec, disk}),
    keychain: createFakeKeychain(keychainStore),
    linking: createFakeLinking(),
    network: createFakeNetwork(),
    notifee: createFakeNotifee(),
    notifeeEnums: fakeNotifeeEnums,
    push: createFakePush(),
    share: createFakeShare({disk, onFileShared}),
    storage: createFakeStorage(storageStore),
  };
}

/** Access by URI, as the libraries that exchange files have it. */
function createDisk({fileSystem, fileUris, crypto}) {
  return {
    read: uri => fileSystem.readBlob(fileUris.toPath(uri)),
    getName: uri => fileUris.toPath(uri).split('/').pop(),
    async saveTemporary(blob, name) {
      const path = `/tmp/${crypto.randomUUID()}/${name}`;
      await fileSystem.writeBlob(path, blob);
      return fileUris.toUri(path);
    },
  };
}

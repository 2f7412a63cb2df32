import {createConfig} from '../../config/createConfig';
import {createAlerts} from './alerts';
import {createDateTimePicker} from './dateTimePicker';
import {createDocumentPicker} from './documentPicker';
import {createDownloads} from './downloads';
import {createFiles} from './files';
import {createImagePicker} from './imagePicker';
import {createKeychain} from './keychain';
import {createLinks} from './links';
import {createLocale} from './locale';
import {createNetwork} from './network';
import {createOptionPicker} from './optionPicker';
import {createReceiptCompressor} from './receiptCompressor';
import {createShare} from './share';
import {toTimeOrderedUuid} from './timeOrderedUuid';

/** @typedef {ReturnType<typeof createServices>} Services */

/**
 * Wraps each library in its adapter. An entry point passes either the native
 * libraries or stand-ins of the same shape, so the adapters run everywhere.
 */
export function createServices(libraries) {
  const {storage, fileSystem, fileUris, localize, linking} = libraries;
  const createUuid = () => toTimeOrderedUuid(libraries.crypto.randomUUID());
  const fileDependencies = {fileSystem, fileUris, createUuid};

  return {
    storage,
    createUuid,
    config: createConfig(libraries.build),
    keychain: createKeychain({keychain: libraries.keychain, storage}),
    network: createNetwork(libraries.network),
    links: createLinks(linking),
    locale: createLocale(localize),
    alerts: createAlerts({
      notifee: libraries.notifee,
      enums: libraries.notifeeEnums,
      storage,
      linking,
    }),
    imagePicker: createImagePicker({
      imagePicker: libraries.imagePicker,
      permissions: libraries.permissions,
    }),
    receiptCompressor: createReceiptCompressor({
      imageManipulator: libraries.imageManipulator,
      imageFlattener: libraries.imageFlattener,
      fileSystem,
      fileUris,
    }),
    files: {
      ...createFiles(fileDependencies),
      ...createDownloads(fileDependencies),
    },
    share: createShare(libraries.share),
    documentPicker: createDocumentPicker(libraries.documentPicker),
    dateTimePicker: createDateTimePicker({
      NativePicker: libraries.DateTimePicker,
      localize,
    }),
    optionPicker: createOptionPicker(libraries.OptionPicker),
    openSettings: () => linking.openSettings(),
    /** @type {import('./pushService').PushService | undefined} */
    push: libraries.push,
  };
}

import {Blob, File} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import {createServices} from '../../src/services/device/createServices';
import {fileUris} from '../../src/services/device/fileUris';
import {createFakeFileSystem} from './createFakeFileSystem';
import {createFakeLocalize} from './createFakeLocalize';
import {createMemoryStore} from './createFakeStorage';
import {createSharedFakes} from './createSharedFakes';
import {FakeDateTimePicker} from './jest/FakeDateTimePicker';
import {createFakeImageFile, fakeImageCodec} from './jest/fakeImageCodec';
import {FakeOptionPicker} from './jest/FakeOptionPicker';

/**
 * Builds the real adapters on in-memory fakes. To simulate a restart of the
 * app, pass the `fakes` of an earlier call.
 */
export function createTestServices(options = {}) {
  const fakes = options.fakes ?? createTestFakes(options);
  return {services: createServices(fakes), fakes};
}

function createTestFakes({
  serverUrl = 'https://crewline.test',
  languages = ['en-US'],
  timeZone = 'UTC',
  currency,
}) {
  const responsesByUrlPart = new Map();
  let nextImage = {};
  let nextDocument = null;

  async function fetchUrl(url) {
    const [, {status = 200, text = ''} = {}] =
      [...responsesByUrlPart].find(([urlPart]) => url.includes(urlPart)) ?? [];
    return {ok: status === 200, status, blob: async () => new Blob([text])};
  }

  const fakes = createSharedFakes({
    storageStore: createMemoryStore(),
    keychainStore: createMemoryStore(),
    fileSystem: createFakeFileSystem({blobsByPath: new Map(), fetchUrl}),
    fileUris,
    crypto: {randomUUID},
    codec: fakeImageCodec,
    chooseImage: async () => nextImage && createFakeImageFile(nextImage),
    chooseDocument: async () =>
      nextDocument && new File([nextDocument.text], nextDocument.name),
  });

  fakes.fileSystem.setDownload = (urlPart, response) => {
    responsesByUrlPart.set(urlPart, response);
  };
  fakes.imagePicker.setNextImage = image => {
    nextImage = image;
  };
  fakes.documentPicker.setNextDocument = document => {
    nextDocument = document;
  };

  return {
    ...fakes,
    build: {variables: {SERVER_URL: serverUrl}, isRelease: false},
    localize: createFakeLocalize({languages, timeZone, currency}),
    DateTimePicker: FakeDateTimePicker,
    OptionPicker: FakeOptionPicker,
  };
}

// eslint-disable-next-line @react-native/no-deep-imports -- The class has no top-level export.
import NativeFormData from 'react-native/Libraries/Network/FormData';

import {createTestServices} from '../fakes/createTestServices';
import {api} from '../../src/services/api';
import {startRuntime} from '../../src/store/startRuntime';
import {buildSession} from './builders';
import {createFakeServer} from './fakeServer';

export const TEST_TOKEN = 'test-token';

// Node's FormData would turn a `{uri, name, type}` part into a string.
// axios has already captured Node's class, and recognizes another by its tag.
global.FormData = class extends NativeFormData {
  [Symbol.toStringTag] = 'FormData';
};

const startedRuntimes = [];

afterEach(async () => {
  for (const runtime of startedRuntimes.splice(0)) {
    await runtime.stop();
    // Clears RTK Query's eviction timers, which would keep Jest running.
    runtime.store.dispatch(api.util.resetApiState());
    await runtime.persistence.flush();
  }
});

async function startOnFakes({fakes, server, me}) {
  const services = {
    ...createTestServices({fakes}).services,
    transport: server.transport,
  };
  const runtime = await startRuntime(services);
  startedRuntimes.push(runtime);
  return {
    runtime,
    store: runtime.store,
    services,
    fakes,
    server,
    me,
    /** Drops or restores the device's link. */
    setOffline(isOffline = true) {
      server.setReachable(!isOffline);
      fakes.network.setConnected(!isOffline);
    },
    /** Starts a new runtime on the same storage, keychain, files and server. */
    async restart() {
      await runtime.stop();
      return startOnFakes({fakes, server, me});
    },
  };
}

/**
 * Starts the real store and client on fake devices and a fake server.
 * `session` overrides parts of `getMe`, and null starts signed out. `device`
 * goes to `createTestServices`.
 */
export async function startTestRuntime({
  role = 'employee',
  session = {},
  handlers,
  device,
} = {}) {
  const me = buildSession({
    ...session,
    member: session?.member === null ? null : {role, ...session?.member},
  });
  const app = await startOnFakes({
    fakes: createTestServices(device).fakes,
    server: createFakeServer({getMe: me, signOut: null, ...handlers}),
    me,
  });
  if (session !== null) {
    await app.runtime.session.startSession(TEST_TOKEN);
  }
  return app;
}

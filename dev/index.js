import './applyFontScale';

import {AppRegistry} from 'react-native';

import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createMemoryStore} from './fakes/createFakeStorage';
import {createPreviewServices} from './fakes/createPreviewServices';
import {onMissingKey} from './onMissingKey';

/** Reads the page's path as a deep link, and resets it so a reload opens Home. */
function takeInitialUrl() {
  const {pathname, search} = window.location;
  if (pathname === '/') {
    return null;
  }
  window.history.replaceState(null, '', '/');
  return `crewline:/${pathname}${search}`;
}

function mountApp({store, initialUrl}) {
  return AppRegistry.runApplication(appName, {
    initialProps: {services: createPreviewServices({store, initialUrl})},
    rootTag: document.getElementById('root'),
  });
}

onMissingKey(console.warn);
AppRegistry.registerComponent(appName, () => App);

let root = mountApp({store: window.localStorage, initialUrl: takeInitialUrl()});

// A cold start without loading the bundle again, which would dominate the time of a screenshot.
window.crewlinePreview = {
  stopApp: () => root.unmount(),
  startApp({storedItems, initialUrl}) {
    const store = createMemoryStore();
    storedItems.forEach(({name, value}) => store.setItem(name, value));
    root = mountApp({store, initialUrl});
  },
};

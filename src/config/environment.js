import {Platform} from 'react-native';

// Expo modules read these variables when they load, so this module must be the
// first import of index.js.

// Expo's Babel preset would inline this one. Without it, every debug build
// starts with a warning and drops the logs of Expo's native modules.
process.env.EXPO_OS = Platform.OS;

// Expo's own fetch needs ReadableStream and rejects {uri, name, type} upload parts.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Expo modules replace the global fetch with one that needs ReadableStream and
// rejects {uri, name, type} upload parts. They read this variable when they
// load, so this module must be the first import of index.js.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

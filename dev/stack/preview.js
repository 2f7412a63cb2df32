const path = require('node:path');

const {ROOT_DIRECTORY} = require('./paths');

const BASE_CONFIG = {
  configFile: path.join(ROOT_DIRECTORY, 'vite.config.mjs'),
};

// As in a phone's release build, React's development checks are left out.
const RELEASE_CONFIG = {
  define: {__DEV__: 'false', 'process.env.NODE_ENV': '"production"'},
};

async function buildPreview(outputDirectory, {isRelease}) {
  const {build} = await import('vite');
  await build({
    ...BASE_CONFIG,
    ...(isRelease && RELEASE_CONFIG),
    build: {outDir: outputDirectory},
  });
}

/** Rebuilds the preview after every edit, and resolves when the first build has ended. */
async function watchPreview(outputDirectory) {
  const {build} = await import('vite');
  const watcher = await build({
    ...BASE_CONFIG,
    build: {outDir: outputDirectory, watch: {}},
  });
  await new Promise(resolve => {
    watcher.on('event', event => event.code === 'END' && resolve());
  });
}

/** Serves `outputDirectory`, with the API of `serverUrl` on the same origin. */
async function startPreview({outputDirectory, serverUrl, host, port}) {
  const {preview} = await import('vite');
  return preview({
    ...BASE_CONFIG,
    // The proxy logs every WebSocket that a closing page drops.
    logLevel: 'silent',
    build: {outDir: outputDirectory},
    preview: {
      host,
      port,
      strictPort: true,
      proxy: {'/api': {target: serverUrl, ws: true}, '/healthz': serverUrl},
    },
  });
}

module.exports = {buildPreview, startPreview, watchPreview};

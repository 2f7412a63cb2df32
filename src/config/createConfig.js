const APP_VERSION = '1.0.0';

/**
 * @param {object} options
 * @param {{SERVER_URL?: string}} options.variables The build's .env file.
 * @param {boolean} options.isRelease Both systems block HTTP in a release build.
 */
export function createConfig({variables, isRelease}) {
  return {
    appVersion: APP_VERSION,
    defaultServerUrl: (variables.SERVER_URL ?? '').trim().replace(/\/+$/, ''),
    requiresHttps: isRelease,
  };
}

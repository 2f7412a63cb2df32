const APP_VERSION = '1.1.0';

/**
 * @param {object} options
 * @param {{SERVER_URL?: string}} options.variables The build's .env file.
 * @param {boolean} options.isRelease A release build connects only over HTTPS.
 */
export function createConfig({variables, isRelease}) {
  const serverUrl = (variables.SERVER_URL ?? '').trim().replace(/\/+$/, '');
  const isUsable = !isRelease || serverUrl.startsWith('https://');

  return {
    appVersion: APP_VERSION,
    defaultServerUrl: isUsable ? serverUrl : '',
    requiresHttps: isRelease,
  };
}

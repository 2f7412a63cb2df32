// React Native's URL class does not validate, so the address is parsed here.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(?::(\d{1,5}))?(?:\/api\/v1)?\/*$/;
const DEFAULT_PORTS = {http: '80', https: '443'};
const MAX_PORT = 65535;

/** Returns the origin that `text` names, with https as the default scheme, or null if it names none. */
export function normalizeServerAddress(text) {
  const match = ADDRESS_PATTERN.exec(text.trim().toLowerCase());
  if (match === null) {
    return null;
  }
  const [, scheme = 'https', host, port = DEFAULT_PORTS[scheme]] = match;
  if (Number(port) < 1 || Number(port) > MAX_PORT) {
    return null;
  }
  return port === DEFAULT_PORTS[scheme]
    ? `${scheme}://${host}`
    : `${scheme}://${host}:${port}`;
}

const {once} = require('node:events');
const net = require('node:net');

const LOOPBACK_HOST = '127.0.0.1';

/** Binds and releases `port`, and returns its number. Port 0 selects any free one. */
async function probePort(port = 0, host = LOOPBACK_HOST) {
  const listener = net.createServer().listen(port, host);
  await once(listener, 'listening');
  const boundPort = listener.address().port;
  await once(listener.close(), 'close');
  return boundPort;
}

module.exports = {LOOPBACK_HOST, probePort};

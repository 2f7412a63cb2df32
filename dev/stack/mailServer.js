const {once} = require('node:events');
const {buffer} = require('node:stream/consumers');
const PostalMime = require('postal-mime');
const {SMTPServer} = require('smtp-server');

const {LOOPBACK_HOST} = require('./ports');

/** Accepts mail on a free loopback port and passes each `{to, subject, text}` to `onMessage`. */
async function startMailServer(onMessage) {
  async function receiveMessage(stream, {envelope}) {
    const {subject, text} = await PostalMime.parse(await buffer(stream));
    await onMessage({to: envelope.rcptTo[0].address, subject, text});
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      receiveMessage(stream, session).then(callback, callback),
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  return {
    url: `smtp://${LOOPBACK_HOST}:${listener.address().port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

module.exports = {startMailServer};

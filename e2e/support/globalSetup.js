const {startTemporaryStack} = require('../../dev/stack/temporaryStack');

module.exports = async function setUpStack() {
  const {stop, ...stack} = await startTemporaryStack();
  process.env.CREWLINE_STACK = JSON.stringify(stack);
  return stop;
};

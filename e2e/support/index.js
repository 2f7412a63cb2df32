module.exports = {
  ...require('./accessibility'),
  ...require('./app'),
  ...require('./fixtures'),
  ...require('./organization'),
  ...require('./stack'),
};

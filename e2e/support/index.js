module.exports = {
  ...require('./accessibility'),
  ...require('./app'),
  ...require('./fixtures'),
  ...require('./forms'),
  ...require('./importFile'),
  ...require('./leaveDates'),
  ...require('./organization'),
  ...require('./photo'),
  ...require('./records'),
  ...require('./reports'),
  ...require('./stack'),
};

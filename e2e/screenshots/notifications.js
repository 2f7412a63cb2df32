module.exports = [
  {name: 'list', role: 'employee', path: 'notifications'},
  ...['empty', 'loading', 'error', 'offline'].map(state => ({
    name: state,
    path: 'notifications',
    state,
  })),
];

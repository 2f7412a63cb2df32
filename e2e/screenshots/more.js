module.exports = ['owner', 'hr', 'manager', 'employee'].map(role => ({
  name: role,
  role,
  path: 'more',
}));

module.exports = [
  {name: 'log', role: 'hr', path: 'audit-log'},
  {
    name: 'log-of-member',
    path: demo =>
      `audit-log?memberId=${demo.formerMember.id}&memberName=${demo.formerMember.displayName}`,
  },
  {name: 'log-empty', path: 'audit-log', state: 'empty'},
  {name: 'log-forbidden', role: 'employee', path: 'audit-log'},
  {name: 'export', path: 'export'},
];

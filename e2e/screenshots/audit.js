module.exports = [
  {
    name: 'log-of-member',
    path: demo =>
      `audit-log?memberId=${demo.formerMember.id}&memberName=${demo.formerMember.displayName}`,
  },
];

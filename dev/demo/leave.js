const {randomUUID} = require('node:crypto');

const {decideAllSteps} = require('./decisions');

const LEAVE_TYPES = {
  annual: {
    name: 'Annual leave',
    annualDays: 25,
    proratesHireYear: true,
    carryOverCap: 5,
  },
  sick: {name: 'Sick leave', annualDays: null, requiresApproval: false},
};

// `from` and `to` are [weekOffset, dayIndex]. Each range has at least three weekdays, so that no run
// of holidays leaves it without a working day. A request with no `decision` stays pending.
const REQUESTS = {
  jonasPending: {
    member: 'jonas',
    from: [2, 0],
    to: [2, 4],
    reason: 'Family visit',
  },
  jonasApproved: {
    member: 'jonas',
    from: [7, 2],
    to: [7, 4],
    decision: 'approve',
  },
  jonasPast: {member: 'jonas', from: [-8, 0], to: [-8, 3], decision: 'approve'},
  jonasSick: {member: 'jonas', type: 'sick', from: [-5, 1], to: [-5, 3]},
  jonasRejected: {
    member: 'jonas',
    from: [4, 0],
    to: [4, 2],
    decision: 'reject',
  },
  aikoApproved: {member: 'aiko', from: [2, 2], to: [3, 2], decision: 'approve'},
  liamApproved: {member: 'liam', from: [1, 2], to: [1, 4], decision: 'approve'},
  chloeAwayNow: {
    member: 'chloe',
    from: [0, 0],
    to: [1, 1],
    decision: 'approve',
  },
  mateoPending: {
    member: 'mateo',
    from: [5, 0],
    to: [6, 4],
    reason: 'Trip to Peru',
  },
  weiSick: {member: 'wei', type: 'sick', from: [-1, 0], to: [-1, 2]},
  hannahApproved: {
    member: 'hannah',
    from: [3, 0],
    to: [3, 4],
    decision: 'approve',
  },
  inesPending: {
    member: 'ines',
    from: [3, 0],
    to: [3, 3],
    reason: 'Moving house',
  },
  tomasPending: {member: 'tomas', from: [8, 0], to: [8, 4]},
  tomasPast: {member: 'tomas', from: [-7, 2], to: [-7, 4], decision: 'approve'},
  priyaApproved: {
    member: 'priya',
    from: [6, 2],
    to: [6, 4],
    decision: 'approve',
  },
  mayaApproved: {member: 'maya', from: [9, 0], to: [9, 4], decision: 'approve'},
};

const REJECTION_COMMENT =
  'That is the release week. Could you take the week after?';

function decideRequest({people}, request, decision) {
  return decideAllSteps(people, `/leave-requests/${request.id}`, {
    decision,
    comment: decision === 'reject' ? REJECTION_COMMENT : undefined,
  });
}

async function createRequest(
  demo,
  {member, type = 'annual', from, to, reason, decision},
) {
  const request = await demo.people[member].api.post('/leave-requests', {
    id: randomUUID(),
    leaveTypeId: demo.leaveTypes[type].id,
    startDate: demo.dates.getWeekday(...from),
    endDate: demo.dates.getWeekday(...to),
    reason,
  });
  return decision ? decideRequest(demo, request, decision) : request;
}

/** Two people have a contract with more days than the type gives. */
function importEntitlements({people}) {
  const content = [
    'Email,Annual leave entitled,Annual leave used',
    `${people.aiko.email},28,0`,
    `${people.hannah.email},30,1`,
  ].join('\n');
  return people.priya.api.upload('POST', '/member-imports', {
    name: 'balances.csv',
    type: 'text/csv',
    content,
  });
}

async function loadLeave(demo) {
  const {priya, jonas} = demo.people;
  demo.leaveTypes = {};
  for (const [key, leaveType] of Object.entries(LEAVE_TYPES)) {
    demo.leaveTypes[key] = await priya.api.post('/leave-types', leaveType);
  }
  await importEntitlements(demo);
  await priya.api.post('/leave-balances/adjust', {
    memberId: jonas.id,
    leaveTypeId: demo.leaveTypes.annual.id,
    year: Number(demo.dates.today.slice(0, 4)),
    days: 1.5,
    reason: 'Weekend release support',
  });

  demo.leaveRequests = {};
  for (const [key, request] of Object.entries(REQUESTS)) {
    demo.leaveRequests[key] = await createRequest(demo, request);
  }
}

module.exports = {createRequest, decideRequest, load: loadLeave};

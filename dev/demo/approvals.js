const {randomUUID} = require('node:crypto');

const {createRequest, decideRequest} = require('./leave');

/** Samuel's leave starts today, so Wei's request waits for Samuel's delegate. */
async function createDelegatedRequest(demo) {
  const absence = await demo.people.samuel.api.post('/leave-requests', {
    id: randomUUID(),
    leaveTypeId: demo.leaveTypes.annual.id,
    startDate: demo.dates.today,
    endDate: demo.dates.getWorkday(3),
  });
  await decideRequest(demo, absence, 'approve');
  return createRequest(demo, {member: 'wei', from: [5, 2], to: [5, 4]});
}

async function loadApprovals(demo) {
  const {maya, priya, tomas, elena, samuel} = demo.people;
  await Promise.all([
    maya.api.put('/me/delegate', {delegateId: priya.id}),
    tomas.api.put('/me/delegate', {delegateId: elena.id}),
    samuel.api.put('/me/delegate', {delegateId: tomas.id}),
  ]);
  demo.leaveRequests.weiDelegated = await createDelegatedRequest(demo);
}

module.exports = {load: loadApprovals};

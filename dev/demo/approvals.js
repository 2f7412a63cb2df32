async function loadApprovals({people}) {
  await Promise.all([
    people.maya.api.put('/me/delegate', {delegateId: people.priya.id}),
    people.tomas.api.put('/me/delegate', {delegateId: people.elena.id}),
  ]);
}

module.exports = {load: loadApprovals};

async function loadWorkflows({people}) {
  await people.priya.api.put('/workflows/expense', {
    steps: ['directManager', 'hr'],
  });
}

module.exports = {load: loadWorkflows};

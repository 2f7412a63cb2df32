/**
 * Sends `decision` ('approve' or 'reject') for the pending step of the leave request or claim at
 * `path`, as the member to whom the step is routed. Returns the record afterwards.
 */
async function decidePendingStep(people, path, {decision, comment}) {
  const {maya, priya} = people;
  const {approvals, memberId} = await maya.api.get(path);
  const step = approvals.find(({status}) => status === 'pending');
  const hrApprover = memberId === priya.id ? maya : priya;
  const approver =
    Object.values(people).find(({id}) => id === step.approverId) ?? hrApprover;
  await approver.api.post(`/approvals/${step.approvalId}/${decision}`, {
    comment,
  });
  return maya.api.get(path);
}

/** Repeats decidePendingStep until no step of the record at `path` is pending. */
async function decideAllSteps(people, path, options) {
  let record;
  do {
    record = await decidePendingStep(people, path, options);
  } while (record.approvals.some(({status}) => status === 'pending'));
  return record;
}

module.exports = {decideAllSteps, decidePendingStep};

// Creates test data through the API. `fields` override the defaults of the request body.
const {randomUUID} = require('node:crypto');

/** Adds the manager Tomás Keller and his direct report Jonas Lind. */
async function addTeam(organization) {
  const manager = await organization.addMember({role: 'manager'});
  const employee = await organization.addMember({managerId: manager.id});
  return {manager, employee};
}

function createProject(member, fields) {
  return member.api.post('/projects', {
    name: 'Web shop',
    startDate: '2025-01-06',
    ...fields,
  });
}

function addProjectMember(manager, project, member) {
  return manager.api.put(`/projects/${project.id}/members/${member.id}`);
}

function createTask(member, project, fields) {
  return member.api.post('/tasks', {
    projectId: project.id,
    title: 'Checkout flow',
    ...fields,
  });
}

function createTimeEntry(member, project, fields) {
  return member.api.post('/time-entries', {
    id: randomUUID(),
    projectId: project.id,
    ...fields,
  });
}

function createExpense(member, project, fields) {
  return member.api.post('/expenses', {
    id: randomUUID(),
    projectId: project.id,
    amount: '64.40',
    currency: 'EUR',
    category: 'meals',
    ...fields,
  });
}

function createLeaveType(member, fields) {
  return member.api.post('/leave-types', {
    name: 'Annual leave',
    annualDays: 25,
    ...fields,
  });
}

function createLeaveRequest(member, leaveType, fields) {
  return member.api.post('/leave-requests', {
    id: randomUUID(),
    leaveTypeId: leaveType.id,
    ...fields,
  });
}

/** Creates a leave type, and requests Monday to Friday of the week after next. */
async function requestWeekOfLeave({owner, dates}, member) {
  return createLeaveRequest(member, await createLeaveType(owner), {
    startDate: dates.getWeekday(2, 0),
    endDate: dates.getWeekday(2, 4),
  });
}

/** `request` is a leave request, an expense or a timesheet. */
function approveFirstStep(approver, request) {
  const [{approvalId}] = request.approvals;
  return approver.api.post(`/approvals/${approvalId}/approve`);
}

module.exports = {
  addProjectMember,
  addTeam,
  approveFirstStep,
  createExpense,
  createLeaveRequest,
  createLeaveType,
  createProject,
  createTask,
  createTimeEntry,
  requestWeekOfLeave,
};

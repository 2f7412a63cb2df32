// Each step is [title, ownerRole, dueOffsetDays].
const FIRST_MONTH = [
  ['Send the contract', 'hr', -10],
  ['Order a laptop', 'hr', -5],
  ['Pick a buddy', 'manager', -2],
  ['Read the handbook', 'employee', 1],
  ['Send bank details', 'employee', 3],
  ['Enrol in payroll', 'hr', 7],
  ['Hold a first one-to-one', 'manager', 8],
  ['Finish security training', 'employee', 10],
  ['Set goals together', 'manager', 21],
  ['Give feedback on your start', 'employee', 30],
];

const ENGINEERING_SETUP = [
  ['Grant repository access', 'manager', 0],
  ['Run the app locally', 'employee', 2],
  ['Ship a first change', 'employee', 14],
];

// Each rule is [trigger, target, enabled].
const NOTIFY_RULES = [
  ['timesheetMissing', 'member', true],
  ['leaveApproved', 'projectOwner', true],
  ['taskOverdue', 'projectOwner', false],
];

function createTemplate(api, name, steps) {
  return api.post('/onboarding-templates', {
    name,
    steps: steps.map(([title, ownerRole, dueOffsetDays]) => ({
      title,
      ownerRole,
      dueOffsetDays,
    })),
  });
}

async function assignChecklist(api, template, member, doneCount) {
  await api.post(`/onboarding-templates/${template.id}/assign`, {
    memberId: member.id,
  });
  const items = await api.list('/onboarding-items', {memberId: member.id});
  for (const item of items.slice(0, doneCount)) {
    await api.post(`/onboarding-items/${item.id}/done`, {done: true});
  }
}

async function loadOnboarding(demo) {
  const {priya, noor, wei} = demo.people;
  const {api} = priya;
  const firstMonth = await createTemplate(api, 'First month', FIRST_MONTH);
  await createTemplate(api, 'Engineering setup', ENGINEERING_SETUP);
  await Promise.all([
    assignChecklist(api, firstMonth, noor, 4),
    assignChecklist(api, firstMonth, demo.pendingInvite, 1),
    assignChecklist(api, firstMonth, wei, FIRST_MONTH.length),
  ]);

  demo.onboardingTemplate = firstMonth;
  demo.checklistRule = await api.post('/automation-rules', {
    trigger: 'newHireAdded',
    action: 'assignChecklist',
    target: firstMonth.id,
  });
  for (const [trigger, target, enabled] of NOTIFY_RULES) {
    await api.post('/automation-rules', {
      trigger,
      action: 'notify',
      target,
      enabled,
    });
  }
}

module.exports = {load: loadOnboarding};

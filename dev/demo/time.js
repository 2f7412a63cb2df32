const {randomUUID} = require('node:crypto');
const {differenceInMinutes, max, subMinutes} = require('date-fns');

const {planDay} = require('./timeEntries');

const FIRST_WEEK = -11;
const FIRST_DETAILED_WEEK = -1;
// The share of its budget that each project's hours cost.
const BUDGET_SHARES = {
  webShop: 0.68,
  payroll: 0.86,
  brand: 0.4,
  mobileApp: 0.55,
};
// The decision on last week. The week before is approved for all of these people.
// prettier-ignore
const LAST_WEEK_DECISIONS = {
  jonas: 'reject', aiko: null, liam: null, ines: null, elena: null,
  maya: 'approve', priya: 'approve', tomas: 'approve', mateo: 'approve', hannah: 'approve',
};
const REJECTION_COMMENT =
  'The client call overlaps your other hours. Could you check it?';

async function planEntries(demo, person, personIndex) {
  const entries = [];
  for (let weekOffset = FIRST_WEEK; weekOffset <= 0; weekOffset++) {
    const week = await person.api.get(
      `/timesheets/${demo.dates.getWeekday(weekOffset, 0)}`,
    );
    week.days.forEach(({date, expectedMinutes}, dayIndex) => {
      const variant = personIndex + dayIndex + (weekOffset - FIRST_WEEK) * 3;
      const isDetailed = weekOffset >= FIRST_DETAILED_WEEK;
      if (expectedMinutes > 0) {
        entries.push(...planDay(demo, person, {date, variant, isDetailed}));
      }
    });
  }
  return entries.filter(
    entry => new Date(entry.end) < subMinutes(new Date(), 90),
  );
}

/** Runs before the hours are logged, so that only a project above 80% gets a budget alert. */
async function fitBudget(demo, projectKey, entries) {
  const {owner, ...project} = demo.projects[projectKey];
  const minutes = entries
    .filter(({projectId}) => projectId === project.id)
    .reduce(
      (total, {start, end}) => total + differenceInMinutes(end, start),
      0,
    );
  const cost = (minutes / 60) * Number(project.hourlyRate);
  const budget = String(
    Math.ceil(cost / BUDGET_SHARES[projectKey] / 500) * 500,
  );
  const {updatedAt} = await owner.api.get(`/projects/${project.id}`);
  const updated = await owner.api.put(`/projects/${project.id}`, {
    ...project,
    budget,
    updatedAt,
  });
  demo.projects[projectKey] = {...updated, owner};
}

async function submitWeek(demo, person, weekOffset, decision) {
  const week = await person.api.post(
    `/timesheets/${demo.dates.getWeekday(weekOffset, 0)}/submit`,
  );
  if (decision) {
    const [{approvalId, approverId}] = week.approvals;
    const approver =
      Object.values(demo.people).find(({id}) => id === approverId) ??
      demo.people.priya;
    await approver.api.post(`/approvals/${approvalId}/${decision}`, {
      comment: decision === 'reject' ? REJECTION_COMMENT : undefined,
    });
  }
  return week;
}

/** Adds the entry for which Jonas's last week is rejected. */
function logOverlap({people, projects, dates}, jonasEntries) {
  const lastWeekEnd = new Date(
    dates.getInstant(dates.getWeekday(0, 0), '00:00'),
  );
  const {end} = jonasEntries.findLast(
    entry => new Date(entry.end) < lastWeekEnd,
  );
  return people.jonas.api.post('/time-entries', {
    id: randomUUID(),
    projectId: projects.webShop.id,
    note: 'Client call',
    start: subMinutes(end, 75),
    end: subMinutes(end, 30),
  });
}

function startTimer({dates}, person, task) {
  return person.api.post('/time-entries', {
    id: randomUUID(),
    projectId: task.projectId,
    taskId: task.id,
    start: max([
      subMinutes(new Date(), 84),
      dates.getInstant(dates.today, '00:00'),
    ]),
  });
}

/** Adds three months of hours, two running timers, and `demo.timesheets`: last week by person. */
async function loadTime(demo) {
  const {jonas, maya} = demo.people;
  const people = Object.values(demo.people);
  const entriesByPerson = await Promise.all(
    people.map((person, index) => planEntries(demo, person, index)),
  );
  await Promise.all(
    Object.keys(BUDGET_SHARES).map(key =>
      fitBudget(demo, key, entriesByPerson.flat()),
    ),
  );
  await Promise.all(
    people.map(async (person, index) => {
      for (const entry of entriesByPerson[index]) {
        await person.api.post('/time-entries', entry);
      }
    }),
  );
  await logOverlap(demo, entriesByPerson[people.indexOf(jonas)]);

  demo.timesheets = {};
  await Promise.all(
    Object.entries(LAST_WEEK_DECISIONS).map(async ([key, decision]) => {
      await submitWeek(demo, demo.people[key], -2, 'approve');
      demo.timesheets[key] = await submitWeek(
        demo,
        demo.people[key],
        -1,
        decision,
      );
    }),
  );
  await startTimer(demo, jonas, demo.tasks.checkout);
  await startTimer(demo, maya, demo.tasks.designReview);
}

module.exports = {load: loadTime};

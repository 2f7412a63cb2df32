// Each task is due in a number of working days. Together they overload one person, and leave
// another with a task that has no estimate.
// prettier-ignore
const TASKS = [
  {title: 'Seat reservations', assignee: 'aiko', dueInWorkdays: 4, estimateHours: 12},
  {title: 'Fare zones', assignee: 'liam', dueInWorkdays: 4, estimateHours: 12},
  {title: 'Crash reporting', assignee: 'liam', dueInWorkdays: 1, estimateHours: null},
];

async function loadPlanning({people, projects, dates}) {
  const project = projects.mobileApp;
  await Promise.all(
    TASKS.map(({assignee, dueInWorkdays, ...fields}) =>
      project.owner.api.post('/tasks', {
        ...fields,
        projectId: project.id,
        assigneeId: people[assignee].id,
        dueDate: dates.getWorkday(dueInWorkdays),
      }),
    ),
  );
}

module.exports = {load: loadPlanning};

// Each task is due on [weekOffset, dayIndex]. Together they overload one person in this week, and
// another in a week with leave.
// prettier-ignore
const TASKS = [
  {title: 'Seat reservations', assignee: 'aiko', due: [0, 4], estimateHours: 44},
  {title: 'Fare zones', assignee: 'liam', due: [1, 3], estimateHours: 20},
  {title: 'Crash reporting', assignee: 'liam', due: [0, 4], estimateHours: null},
];

async function loadPlanning({people, projects, dates}) {
  const project = projects.mobileApp;
  await Promise.all(
    TASKS.map(({assignee, due, ...fields}) =>
      project.owner.api.post('/tasks', {
        ...fields,
        projectId: project.id,
        assigneeId: people[assignee].id,
        dueDate: dates.getWeekday(...due),
      }),
    ),
  );
}

module.exports = {load: loadPlanning};

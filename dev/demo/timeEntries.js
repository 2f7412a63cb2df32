const {randomUUID} = require('node:crypto');
const {differenceInCalendarDays} = require('date-fns');

// prettier-ignore
const DAY_PLANS = [
  [['09:00', '12:30'], ['13:15', '17:45']],
  [['08:45', '12:00'], ['13:00', '17:15']],
  [['09:15', '13:00'], ['13:45', '18:15']],
  [['09:00', '11:00'], ['11:15', '13:00'], ['13:45', '17:45']],
  [['08:30', '12:45'], ['13:30', '17:00']],
  [['09:30', '12:30'], ['13:15', '18:00']],
  [['09:00', '13:00'], ['14:00', '18:00']],
];
const NOTES = [
  'Planning and stand-up',
  'Review with the client',
  'Fixes after review',
  'Documentation',
  'Research',
];
// Time goes on a task in the days before it is due, and otherwise on its project.
const TASK_WINDOW_DAYS = 6;

/** Returns the person's tasks on the projects that are under way on `date`, those due soonest first. */
function listCurrentTasks({taskList, projects}, person, date) {
  const isUnderWay = ({projectId}) => {
    const {startDate, deadline, status} = Object.values(projects).find(
      ({id}) => id === projectId,
    );
    return startDate <= date && (status !== 'completed' || date <= deadline);
  };
  return taskList
    .filter(
      task => task.assigneeId === person.id && task.dueDate && isUnderWay(task),
    )
    .map(task => ({
      ...task,
      daysLeft: differenceInCalendarDays(task.dueDate, date),
    }))
    .filter(task => task.status !== 'done' || task.daysLeft >= 0)
    .sort((first, second) => first.daysLeft - second.daysLeft);
}

/**
 * Returns the entries of one working day. `variant` varies its hours and notes.
 * A day that is not `isDetailed` is one entry, which keeps the demo quick to load.
 */
function planDay(demo, person, {date, variant, isDetailed}) {
  const tasks = listCurrentTasks(demo, person, date).slice(0, 2);
  const plan = DAY_PLANS[variant % DAY_PLANS.length];
  const intervals = isDetailed
    ? plan
    : [[plan[0][0], variant % 2 ? '16:45' : '17:00']];
  if (tasks.length === 0) {
    return [];
  }
  return intervals.map(([startTime, endTime], index) => {
    const task = tasks[(variant + index) % tasks.length];
    const isOnTask = task.daysLeft <= TASK_WINDOW_DAYS;
    return {
      id: randomUUID(),
      projectId: task.projectId,
      taskId: isOnTask ? task.id : null,
      note: isOnTask ? '' : NOTES[(variant + index) % NOTES.length],
      start: demo.dates.getInstant(date, startTime),
      end: demo.dates.getInstant(date, endTime),
    };
  });
}

module.exports = {planDay};

// The work of an entry is what it was spent on: a project, an optional task and a note.
// It carries the names beside the ids, because a queued row shows them.

import {joinDetails} from '../../utils/joinDetails';

/** Returns the work of an entry or of a form's values. Absent fields are empty. */
export function pickWork({
  projectId = null,
  projectName = null,
  taskId = null,
  taskTitle = null,
  note = '',
} = {}) {
  return {
    projectId,
    projectName,
    taskId,
    taskTitle: taskId ? taskTitle : null,
    note: note.trim(),
  };
}

export const EMPTY_WORK = pickWork();

export function getTaskWork({id, title, projectId, projectName}) {
  return pickWork({projectId, projectName, taskId: id, taskTitle: title});
}

export function describeWork({taskTitle, note, projectName}) {
  return joinDetails(taskTitle ?? note, projectName);
}

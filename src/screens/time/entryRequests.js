// Each request's `display` is the whole entry after that write, so the last one describes a queued entry.

export const QUEUE_KIND = 'timeEntry';

function buildRequest(operation, entry, args) {
  const {id, projectId, projectName, taskId, taskTitle, start, end, note} =
    entry;
  return {
    kind: QUEUE_KIND,
    recordId: id,
    operation,
    args,
    display: {id, projectId, projectName, taskId, taskTitle, start, end, note},
  };
}

function buildBody({projectId, taskId, start, end, note}) {
  return {projectId, taskId, start, end, note};
}

// The server stores a queued overnight entry as one entry per day, and the change is meant for all of them.
function buildEntryArgs({id, isMultiDay}) {
  return isMultiDay ? {id, allDays: true} : {id};
}

export function buildCreateRequest(entry) {
  return buildRequest('createTimeEntry', entry, {
    body: {id: entry.id, ...buildBody(entry)},
  });
}

export function buildUpdateRequest(entry) {
  return buildRequest('updateTimeEntry', entry, {
    ...buildEntryArgs(entry),
    body: buildBody(entry),
  });
}

export function buildStopRequest(entry, end) {
  return buildRequest(
    'stopTimer',
    {...entry, end},
    {id: entry.id, body: {end}},
  );
}

export function buildDeleteRequest(entry) {
  return buildRequest('deleteTimeEntry', entry, buildEntryArgs(entry));
}

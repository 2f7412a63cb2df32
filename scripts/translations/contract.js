// Keys that are built from the server's values at run time, where the app's source shows only a prefix.

const ENUM_SCHEMAS_BY_PREFIX = {
  'common:enums.approverRole': 'WorkflowStep',
  'common:enums.cycleStatus': 'CycleStatus',
  'common:enums.decision': 'Decision',
  'common:enums.expenseCategory': 'ExpenseCategory',
  'common:enums.expenseStatus': 'ExpenseStatus',
  'common:enums.leaveStatus': 'LeaveStatus',
  'common:enums.memberStatus': 'MemberStatus',
  'common:enums.priority': 'TaskPriority',
  'common:enums.projectStatus': 'ProjectStatus',
  'common:enums.reviewKind': 'ReviewKind',
  'common:enums.reviewStatus': 'ReviewStatus',
  'common:enums.role': 'Role',
  'common:enums.subjectType': 'RequestType',
  'common:enums.taskStatus': 'TaskStatus',
  'common:enums.timesheetStatus': 'TimesheetStatus',
  'settings:notifications.categories': 'NotificationCategory',
};

const ERROR_KEY_PATTERN = /:errors\.([a-z_]+)$/;
const SERVER_CODE_PATTERN =
  /(?:\b[cC]ode[A-Z]\w*\s+= |apperror\.(?:Conflict\(|Refused\(|New\([\w.]+, ))"([a-z_]+)"/g;

function findEnumProblems(keys, schemas) {
  return Object.entries(ENUM_SCHEMAS_BY_PREFIX).flatMap(
    ([prefix, schemaName]) =>
      schemas[schemaName].enum
        .map(value => `${prefix}.${value}`)
        .filter(
          expected => !keys.some(key => `${key}.`.startsWith(`${expected}.`)),
        )
        .map(expected => `${expected} is missing for the enum ${schemaName}`),
  );
}

/** Every code that the server declares needs a text, and every text needs a code that exists. */
function findErrorCodeProblems(keys, {appSources, serverSources}) {
  const missing = serverSources.flatMap(({filePath, code}) =>
    [...code.matchAll(SERVER_CODE_PATTERN)]
      .map(match => match[1])
      .filter(errorCode => !keys.some(key => key.endsWith(`.${errorCode}`)))
      .map(errorCode => `${filePath}: errors.${errorCode} is missing`),
  );
  const allCode = [...appSources, ...serverSources]
    .map(source => source.code)
    .join('\n');
  const unused = keys.filter(key => {
    const errorCode = ERROR_KEY_PATTERN.exec(key)?.[1];
    return errorCode && !new RegExp(`["'.]${errorCode}["']`).test(allCode);
  });
  return [...missing, ...unused.map(key => `${key} is unused`)];
}

module.exports = {findEnumProblems, findErrorCodeProblems};

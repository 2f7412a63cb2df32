const {randomBytes} = require('node:crypto');

const {createMember, createOwner} = require('../../dev/accounts');
const {createDates} = require('../../dev/dates');
const {ORGANIZATION} = require('../../dev/demo/people');

const DEFAULT_NAMES = {
  owner: 'Maya Okafor',
  hr: 'Priya Nair',
  manager: 'Tomás Keller',
  employee: 'Jonas Lind',
};

function createEmail(prefix) {
  return `${prefix}.${randomBytes(4).toString('hex')}@example.com`;
}

/** Creates an organization with only its owner. `addMember` takes the fields of an invite. */
async function createOrganization(serverUrl, overrides) {
  const fields = {...ORGANIZATION, ...overrides};
  const owner = await createOwner(
    serverUrl,
    {email: createEmail('owner'), displayName: DEFAULT_NAMES.owner},
    fields,
  );

  function addMember({role = 'employee', ...invite} = {}) {
    return createMember(serverUrl, owner, {
      email: createEmail(role),
      displayName: DEFAULT_NAMES[role],
      role,
      ...invite,
    });
  }

  return {...fields, owner, addMember, dates: createDates(fields.timeZone)};
}

module.exports = {createEmail, createOrganization};

const {createMember, createOwner} = require('../accounts');

const ORGANIZATION = {
  name: 'Okafor Studio',
  timeZone: 'Europe/Lisbon',
  currency: 'EUR',
};

// Each key is also the local part of the email address. A manager precedes their reports.
// prettier-ignore
const PEOPLE = [
  {key: 'maya', displayName: 'Maya Okafor', role: 'owner', team: 'Operations', tenureDays: 2210},
  {key: 'priya', displayName: 'Priya Nair', role: 'hr', team: 'Operations', manager: 'maya', tenureDays: 1490},
  {key: 'tomas', displayName: 'Tomás Keller', role: 'manager', team: 'Engineering', manager: 'maya', tenureDays: 1825},
  {key: 'elena', displayName: 'Elena Rossi', role: 'manager', team: 'Design', manager: 'maya', tenureDays: 1260},
  {key: 'samuel', displayName: 'Samuel Adeyemi', role: 'manager', team: 'Client services', manager: 'maya', tenureDays: 980},
  {key: 'jonas', displayName: 'Jonas Lind', role: 'employee', team: 'Engineering', manager: 'tomas', tenureDays: 860},
  {key: 'aiko', displayName: 'Aiko Sato', role: 'employee', team: 'Engineering', manager: 'tomas', tenureDays: 640},
  {key: 'liam', displayName: "Liam O'Brien", role: 'employee', team: 'Engineering', manager: 'tomas', tenureDays: 300},
  {key: 'noor', displayName: 'Noor Haddad', role: 'employee', team: 'Engineering', manager: 'tomas', tenureDays: 6},
  {key: 'chloe', displayName: 'Chloé Martin', role: 'employee', team: 'Design', manager: 'elena', tenureDays: 720},
  {key: 'mateo', displayName: 'Mateo García', role: 'employee', team: 'Design', manager: 'elena', tenureDays: 215},
  {key: 'hannah', displayName: 'Hannah Weber', role: 'employee', team: 'Client services', manager: 'samuel', tenureDays: 510},
  {key: 'wei', displayName: 'Wei Chen', role: 'employee', team: 'Client services', manager: 'samuel', tenureDays: 125},
  {key: 'ines', displayName: 'Inês Carvalho', role: 'employee', team: 'Operations', manager: 'maya', tenureDays: 430},
];

const LOGIN_KEYS = {
  owner: 'maya',
  hr: 'priya',
  manager: 'tomas',
  employee: 'jonas',
};

function getEmail(key) {
  return `${key}@example.com`;
}

async function createFounder(serverUrl, profile) {
  const owner = await createOwner(serverUrl, profile, ORGANIZATION);
  const stored = await owner.api.get(`/members/${owner.id}`);
  const member = await owner.api.put(`/members/${owner.id}`, {
    ...stored,
    ...profile,
  });
  return {...owner, ...member};
}

/** Gives the audit log a promotion, a change of manager and a departure. */
async function createFormerMember({serverUrl, dates, people}) {
  const hr = people.priya;
  const {id, displayName, team} = await createMember(serverUrl, hr, {
    email: getEmail('felix'),
    displayName: 'Felix Brandt',
    team: 'Client services',
    managerId: people.samuel.id,
    hireDate: dates.getDate(-1100),
  });
  await hr.api.put(`/members/${id}`, {
    displayName,
    team,
    role: 'manager',
    managerId: people.maya.id,
  });
  return hr.api.post(`/members/${id}/deactivate`);
}

/** Imports two future colleagues, whose invitations have not gone out. */
function importNewHires({dates, people}) {
  const hireDate = dates.getWeekday(4);
  const content = [
    'Email,Name,Team,Manager email,Hire date',
    `${getEmail('sofia')},Sofia Almeida,Client services,${people.samuel.email},${hireDate}`,
    `${getEmail('yusuf')},Yusuf Demir,Design,${people.elena.email},${hireDate}`,
  ].join('\n');
  return people.priya.api.upload('POST', '/member-imports', {
    name: 'new-hires.csv',
    type: 'text/csv',
    content,
  });
}

/** Adds `people` (members by key, each with an `api` client), `pendingInvite` and `formerMember` to `demo`. */
async function loadPeople(demo) {
  const {serverUrl, dates} = demo;
  const people = {};
  for (const {key, manager, tenureDays, ...fields} of PEOPLE) {
    const profile = {
      ...fields,
      email: getEmail(key),
      hireDate: dates.getDate(-tenureDays),
      managerId: people[manager]?.id,
    };
    people[key] = manager
      ? await createMember(serverUrl, people.priya ?? people.maya, profile)
      : await createFounder(serverUrl, profile);
  }

  demo.people = people;
  demo.pendingInvite = await people.priya.api.post('/invites', {
    email: getEmail('oskar'),
    displayName: 'Oskar Nowak',
    team: 'Design',
    managerId: people.elena.id,
    hireDate: dates.getWeekday(2),
  });
  demo.formerMember = await createFormerMember(demo);
  await importNewHires(demo);
}

module.exports = {LOGIN_KEYS, ORGANIZATION, getEmail, load: loadPeople};

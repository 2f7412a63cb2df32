// Dates are offsets in days from today.
// prettier-ignore
const PROJECTS = {
  webShop: {name: 'Web shop', owner: 'tomas', start: -75, deadline: 50, budget: '24000', hourlyRate: '65',
    members: ['jonas', 'aiko', 'liam', 'noor', 'chloe', 'maya'],
    description: 'The online shop for Casa Verde: catalogue, checkout and order handling. It replaces their phone orders before the spring season.'},
  payroll: {name: 'Payroll migration', owner: 'priya', start: -110, deadline: -6, budget: '9000', hourlyRate: '55',
    members: ['ines', 'jonas', 'maya'],
    description: 'Move payroll from spreadsheets to the new provider, with one month run in parallel.'},
  brand: {name: 'Brand refresh', owner: 'elena', start: -40, deadline: 64, budget: '15000', hourlyRate: '70',
    members: ['chloe', 'mateo', 'hannah', 'maya'],
    description: 'A new logo, typeface and tone of voice for the studio, rolled out to the website and proposals.'},
  officeMove: {name: 'Lisbon office move and fit-out', owner: 'maya', start: -30, budget: '40000', status: 'onHold',
    members: ['ines', 'priya'],
    description: 'Paused until the landlord confirms the lease.'},
  portal: {name: 'Customer portal', owner: 'samuel', start: -3, deadline: 170,
    members: ['hannah', 'wei', 'tomas'],
    description: 'One place for clients to follow their projects and download invoices.'},
  mobileApp: {name: 'Harbour ferry app', owner: 'tomas', start: -55, deadline: 28, budget: '18000', hourlyRate: '65',
    members: ['aiko', 'liam', 'jonas', 'mateo', 'wei', 'hannah', 'samuel'],
    description: 'Timetables and tickets for the river ferries.'},
  annualReport: {name: 'Annual report', owner: 'maya', start: -90, deadline: -14, status: 'completed',
    members: ['priya', 'elena', 'ines']},
  oldSite: {name: 'Old website upkeep', owner: 'tomas', start: -400, deadline: -120, status: 'archived', members: []},
};

async function createProject(
  {people, dates},
  {owner, members, start, deadline, ...fields},
) {
  const {api} = people[owner];
  const project = await api.post('/projects', {
    ...fields,
    startDate: dates.getDate(start),
    deadline: deadline === undefined ? null : dates.getDate(deadline),
  });
  await Promise.all(
    members.map(key =>
      api.put(`/projects/${project.id}/members/${people[key].id}`),
    ),
  );
  return {...project, owner: people[owner]};
}

/** Adds `projects` by key to `demo`. Each has its `owner` from `demo.people`. */
async function loadProjects(demo) {
  const entries = await Promise.all(
    Object.entries(PROJECTS).map(async ([key, project]) => [
      key,
      await createProject(demo, project),
    ]),
  );
  demo.projects = Object.fromEntries(entries);
}

module.exports = {load: loadProjects};

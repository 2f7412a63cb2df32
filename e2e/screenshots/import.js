const {pressButton} = require('../support/app');
const {chooseCsvFile} = require('../support/importFile');

const HEADER =
  'Email,Name,Role,Team,Manager email,Hire date,Annual leave entitled,Annual leave used,Desk';
const VALID_LINES = [
  HEADER,
  'zoe@example.com,Zoë Müller,manager,Design,maya@example.com,2021-03-15,28,3.5,A4',
  'joao@example.com,João Pereira,employee,Design,zoe@example.com,2023-11-02,25,0,A5',
  'aiko@example.com,Aiko Sato,manager,Platform',
  'liam@example.com',
];
const INVALID_LINES = [
  HEADER,
  'zoe@example,Zoë Müller,manager',
  'joao@example.com,João Pereira,Intern,Design,zoey@example.com,31.02.2023,lots',
];
const AMBIGUOUS_LINES = ['Email,Hire date', 'zoe@example.com,03/04/2021'];

const chooseFile =
  lines =>
  ({page, t}) =>
    chooseCsvFile(page, t('import:chooseFile'), lines);
const path = 'people/import';

async function openConfirmation({page, t}) {
  await chooseFile(VALID_LINES)({page, t});
  await pressButton(page, t('import:preview.action', {count: 3}));
}

async function confirmAsDryRun({page, t}) {
  await openConfirmation({page, t});
  await page.route('**/member-imports?*', route =>
    route.continue({url: `${route.request().url()}&dryRun=true`}),
  );
  await pressButton(page, t('import:confirmation.action'));
  await page.getByText(t('import:result.title')).waitFor();
}

module.exports = [
  {name: 'refused', path, steps: chooseFile(['Name', 'Zoë Müller'])},
  {name: 'preview', path, steps: chooseFile(VALID_LINES)},
  {name: 'errors', path, steps: chooseFile(INVALID_LINES)},
  {name: 'date-order', path, steps: chooseFile(AMBIGUOUS_LINES)},
  {name: 'confirmation', path, steps: openConfirmation},
  {name: 'result', path, steps: confirmAsDryRun},
];

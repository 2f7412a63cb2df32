import {parseLink} from './parseLink';

const TASK_ID = '3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b';
const ROUTES = [
  {name: 'Checklist', path: 'checklist/:memberId?'},
  {name: 'Requests', path: 'requests', tabIcon: 'inbox'},
  {name: 'TaskDetail', path: 'tasks/:taskId'},
  {name: 'TaskForm', path: 'tasks/new'},
  {name: 'Unlinked'},
];

describe('parseLink', () => {
  it("reads a record's id", () => {
    const actual = parseLink(`crewline://tasks/${TASK_ID}`, ROUTES);

    expect(actual).toEqual({name: 'TaskDetail', params: {taskId: TASK_ID}});
  });

  it('prefers a literal segment to a parameter', () => {
    expect(parseLink('crewline://tasks/new', ROUTES).name).toBe('TaskForm');
  });

  it('accepts an absent optional segment', () => {
    expect(parseLink('crewline://checklist', ROUTES).name).toBe('Checklist');
  });

  it('opens a tab with the query as its params', () => {
    const actual = parseLink('crewline://requests?segment=expenses', ROUTES);

    const expected = {screen: 'Requests', params: {segment: 'expenses'}};
    expect(actual).toEqual({name: 'Tabs', params: expected, pop: true});
  });

  it.each([
    'crewline://',
    'crewline://unknown/42',
    'crewline://Unlinked',
    'crewline://tasks/%E0%A4%A',
    'crewline://tasks/42',
    'crewline://requests?projectId',
    'crewline://requests?from=2027-02-30',
    'crewline://requests?segment=leave&segment=expenses',
    `https://example.com/tasks/${TASK_ID}`,
  ])('ignores %s', url => {
    expect(parseLink(url, ROUTES)).toBeNull();
  });
});

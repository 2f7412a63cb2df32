import {parseLink} from './parseLink';

const ROUTES = [
  {name: 'Requests', path: 'requests', tabIcon: 'inbox'},
  {name: 'TaskDetail', path: 'tasks/:taskId'},
  {name: 'TaskForm', path: 'tasks/new'},
  {name: 'Unlinked'},
];

describe('parseLink', () => {
  it("reads a record's id", () => {
    const actual = parseLink('crewline://tasks/42', ROUTES);

    expect(actual).toEqual({name: 'TaskDetail', params: {taskId: '42'}});
  });

  it('prefers a literal segment to a parameter', () => {
    expect(parseLink('crewline://tasks/new', ROUTES).name).toBe('TaskForm');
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
    'https://example.com/tasks/42',
  ])('ignores %s', url => {
    expect(parseLink(url, ROUTES)).toBeNull();
  });
});

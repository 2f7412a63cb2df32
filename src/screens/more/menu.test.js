import {listMenuSections} from './menu';

const ROUTE_NAMES = ['People', 'Workload', 'Workflows', 'DataExport'];

describe('listMenuSections', () => {
  it.each([
    ['employee', ['People']],
    ['manager', ['People', 'Workload']],
    ['hr', ['People', 'Workload', 'Workflows']],
    ['owner', ['People', 'Workload', 'Workflows', 'DataExport']],
  ])('lists the items of the role %s', (role, expected) => {
    const actual = listMenuSections(role, ROUTE_NAMES).flatMap(section =>
      section.items.map(item => item.routeName),
    );

    expect(actual).toEqual(expected);
  });

  it('leaves out a section without items', () => {
    const actual = listMenuSections('employee', ROUTE_NAMES).map(
      section => section.name,
    );

    expect(actual).toEqual(['team']);
  });
});

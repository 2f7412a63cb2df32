import {listMenuSections} from './menu';

const SAMPLED_ROUTE_NAMES = ['People', 'Workload', 'Workflows', 'DataExport'];

describe('listMenuSections', () => {
  it.each([
    ['employee', ['People']],
    ['manager', ['People', 'Workload']],
    ['hr', ['People', 'Workload', 'Workflows']],
    ['owner', ['People', 'Workload', 'Workflows', 'DataExport']],
  ])('lists the items of the role %s', (role, expected) => {
    const actual = listMenuSections(role)
      .flatMap(section => section.items.map(item => item.routeName))
      .filter(routeName => SAMPLED_ROUTE_NAMES.includes(routeName));

    expect(actual).toEqual(expected);
  });

  it('leaves out a section without items', () => {
    const actual = listMenuSections('employee').map(section => section.name);

    expect(actual).toEqual(['team', 'growth', 'account']);
  });
});

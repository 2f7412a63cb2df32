import {splitIntoPairs} from './Grid';

function groupBySection(items, getSection) {
  const groups = [];
  for (const item of items) {
    const section = getSection?.(item);
    const header = typeof section === 'string' ? {title: section} : section;
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && lastGroup.header?.title === header?.title) {
      lastGroup.items.push(item);
    } else {
      groups.push({header, items: [item]});
    }
  }
  return groups;
}

/** Flattens `items` to the cells of a virtualized list: section headers, and rows or pairs of cards. */
export function buildListCells({items, layout, getSection, getKey}) {
  return groupBySection(items, getSection).flatMap((group, groupIndex) => {
    const type = layout === 'grid' ? 'pair' : 'row';
    const slices =
      type === 'pair'
        ? splitIntoPairs(group.items)
        : group.items.map(item => [item]);
    const cells = slices.map((slice, index) => ({
      type,
      key: String(getKey(slice[0])),
      items: slice,
      isFirst: index === 0,
      isLast: index === slices.length - 1,
    }));
    if (group.header) {
      cells.unshift({
        type: 'header',
        key: `header-${cells[0].key}`,
        header: group.header,
      });
    }
    cells[0].followsGroup = groupIndex > 0;
    return cells;
  });
}

export function removeItem(items, removedIndex) {
  return items.filter((_, index) => index !== removedIndex);
}

/** Returns a copy of `items` with `item` at `index`. An `index` of `items.length` appends it. */
export function setItem(items, index, item) {
  return [...items.slice(0, index), item, ...items.slice(index + 1)];
}

export function moveItem(items, fromIndex, toIndex) {
  const reorderedItems = removeItem(items, fromIndex);
  reorderedItems.splice(toIndex, 0, items[fromIndex]);
  return reorderedItems;
}

/** Removes `item` from the selection if it is present, and appends it otherwise. */
export function toggleItem<Item>(selectedItems: Item[], item: Item): Item[] {
  return selectedItems.includes(item)
    ? selectedItems.filter((selectedItem) => selectedItem !== item)
    : [...selectedItems, item];
}

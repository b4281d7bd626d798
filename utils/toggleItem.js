/** Returns a copy of items with item removed if it was present, and appended otherwise. */
export const toggleItem = (items, item) =>
    items.includes(item) ? items.filter(other => other !== item) : [...items, item];

/** Reads a posted form. A control's name is its path in the form, such as `delivery.zones.0.name`. */

export function getPostedText(values, name) {
  return typeof values[name] === 'string' ? values[name].trim() : '';
}

/** Each row posts an empty `stored` or `new` marker. */
export function listPostedRows(values, listName) {
  const rows = [];
  for (let index = 0; ; index += 1) {
    const name = `${listName}.${index}`;
    const isNew = `${name}.new` in values;
    if (!isNew && !(`${name}.stored` in values)) return rows;
    rows.push({ name, index, isNew, isRemoved: `${name}.remove` in values });
  }
}

/** Returns whether every field of `node`, a field or a group, is blank. */
export function isNodeBlank(values, node, name) {
  if (!node.children) return !getPostedText(values, name);
  return node.children.every((child) => isNodeBlank(values, child, `${name}.${child.key}`));
}

import { getFieldType, parseField } from './fieldTypes.js';
import { getPostedText, isNodeBlank, listPostedRows } from './postedValues.js';

function readList(reader, { item, hasIds }, { name, path, labels, storedValue }) {
  const rows = listPostedRows(reader.values, name).filter(
    (row) => !row.isRemoved && !isNodeBlank(reader.values, item, row.name),
  );
  return rows.map((row, valueIndex) => {
    const value = readNode(reader, item, {
      name: row.name,
      path: [...path, valueIndex],
      labels: [...labels, `${item.label} ${row.index + 1}`],
      storedValue: row.isNew ? undefined : storedValue[row.index],
    });
    return hasIds ? { ...value, id: getPostedText(reader.values, `${row.name}.id`) } : value;
  });
}

/** Keeps the stored properties that the group has no node for. */
function readGroup(reader, group, { name, path, labels, storedValue }) {
  if ('emptyValue' in group && isNodeBlank(reader.values, group, name)) return group.emptyValue;
  const value = { ...storedValue };
  for (const child of group.children) {
    value[child.key] = readNode(reader, child, {
      name: `${name}.${child.key}`,
      path: [...path, child.key],
      labels: labels.concat(child.label ?? []),
      storedValue: storedValue?.[child.key],
    });
    if (value[child.key] === undefined) delete value[child.key];
  }
  return value;
}

function readNode(reader, node, position) {
  const { name, path, labels, storedValue } = position;
  const problem = node.problem ?? getFieldType(node).problem;
  const isBlank = !node.item && isNodeBlank(reader.values, node, name);
  reader.sourcesByPath.set(path.join('.'), { name, label: labels.join(', '), isBlank, problem });
  if (node.item) return readList(reader, node, position);
  if (node.children) return readGroup(reader, node, position);
  return parseField(node, getPostedText(reader.values, name), storedValue);
}

/**
 * Converts the posted `values` of `form` into the `value` of its section, not yet validated. Removing a row changes
 * the indexes of the others, so `findSource(path)` returns the `{ name, label, isBlank, problem? }` of its control.
 */
export function readForm(form, values, storedValue) {
  const sourcesByPath = new Map();
  const position = { name: form.key, path: [form.key], labels: [], storedValue };
  const findSource = (path) => sourcesByPath.get(path.join('.')) ?? findSource(path.slice(0, -1));
  return { value: readNode({ values, sourcesByPath }, form, position), findSource };
}

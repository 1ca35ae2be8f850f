import { formatField } from './fieldTypes.js';

/** Returns `{ name, label, value }` for each field that `node` shows for `value`. It is the state of a form's version. */
export function listStoredFields(node, value, name = node.key, labels = []) {
  if (node.item) {
    return value.flatMap((itemValue, index) =>
      listStoredFields(node.item, itemValue, `${name}.${index}`, [
        ...labels,
        `${node.item.label} ${index + 1}`,
      ]),
    );
  }
  if (!node.children) return [{ name, label: labels.join(', '), value: formatField(node, value) }];
  return node.children.flatMap((child) =>
    listStoredFields(child, value?.[child.key], `${name}.${child.key}`, labels.concat(child.label ?? [])),
  );
}

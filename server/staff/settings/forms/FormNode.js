import { randomUUID } from 'node:crypto';
import { html } from 'htm/preact';
import { Checkbox, Field, useRefusedForm } from '../../components/forms.js';
import { formatField, getFieldType } from './fieldTypes.js';
import { listStoredFields } from './listStoredFields.js';
import { getPostedText, listPostedRows } from './postedValues.js';

function isRowOpen({ values, issues }, { item, name, value }) {
  return (
    `${name}.remove` in values ||
    issues.some(({ parameter }) => parameter.startsWith(`${name}.`)) ||
    listStoredFields(item, value, name).some((field) => field.value !== getPostedText(values, field.name))
  );
}

function ListRow({ list: { item, addLabel, getTitle, hasIds }, name, index, isNew, value }) {
  const refusedForm = useRefusedForm();
  const rowLabel = `${item.label} ${index + 1}`;
  const id = refusedForm?.values[`${name}.id`] ?? value?.id ?? randomUUID();
  const node = { ...item, label: !getTitle && (isNew ? addLabel : rowLabel) };
  const controls = html`
    <input type="hidden" name="${name}.${isNew ? 'new' : 'stored'}" />
    ${hasIds && html`<input type="hidden" name="${name}.id" value=${id} />`}
    <${FormNode} node=${node} name=${name} value=${value} isNew=${isNew} />
    ${!isNew && html`<${Checkbox} name="${name}.remove" label="Remove" aria-label="Remove ${rowLabel}" />`}
  `;
  if (!getTitle) return html`<div class="settings-row inline">${controls}</div>`;

  // In a stale form, the posted row and the stored row at its index may be different items.
  const postedEntries =
    refusedForm && item.children.map(({ key }) => [key, refusedForm.values[`${name}.${key}`]]);
  const title = !isNew && getTitle(postedEntries ? Object.fromEntries(postedEntries) : value);
  return html`<details
    class="settings-row"
    open=${refusedForm && isRowOpen(refusedForm, { item, name, value })}
  >
    <summary class=${isNew ? 'add' : undefined}>
      ${isNew ? addLabel : html`${title}<span class="secondary">${rowLabel}</span>`}
    </summary>
    ${controls}
  </details>`;
}

function List({ node, name, value }) {
  const refusedForm = useRefusedForm();
  const rows = refusedForm
    ? listPostedRows(refusedForm.values, name)
    : Array.from({ length: value.length + (node.blankRowCount ?? 1) }, (_, index) => ({
        name: `${name}.${index}`,
        index,
        isNew: index >= value.length,
      }));
  return html`<div class="settings-list">
    ${rows.map((row) => html`<${ListRow} list=${node} ...${row} value=${row.isNew ? undefined : value[row.index]} />`)}
  </div>`;
}

function Group({ node: { label, hint, children }, name, value, isNew }) {
  const renderChild = (child) =>
    html`<${FormNode}
      node=${child}
      name="${name}.${child.key}"
      value=${value?.[child.key]}
      isNew=${isNew}
    />`;
  const fields = html`<div class="settings-fields">${children.map(renderChild)}</div>`;
  if (!label) return fields;
  return html`<fieldset>
    <legend>${label}</legend>
    <p class="secondary">${hint}</p>
    ${fields}
  </fieldset>`;
}

/** Renders the controls of `node` (see settingsForms.js) for its stored `value`. */
export function FormNode(props) {
  const { node, name, value, isNew } = props;
  if (node.item) return html`<${List} ...${props} />`;
  if (node.children) return html`<${Group} ...${props} />`;
  return html`<${Field}
    name=${name}
    label=${node.label}
    hint=${node.hint}
    value=${formatField(node, value)}
    readonly=${node.isPermanent && !isNew}
    ...${getFieldType(node).attributes}
    ...${node.attributes}
  />`;
}

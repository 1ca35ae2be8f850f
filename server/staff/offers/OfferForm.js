import { toUkDate } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { Card } from '../components/content.js';
import { Checkbox, Field, Form, useRefusedForm } from '../components/forms.js';
import { StoredDifferences } from '../components/StoredDifferences.js';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, uploadedImageUrlSchema } from './offerSchema.js';

/** Names each category by its path, because different parents may have children of the same name. */
function listCategoryOptions(categories, parentId = null, prefix = '') {
  return categories
    .filter((category) => category.parentId === parentId)
    .flatMap(({ id, name }) => [
      { value: id, label: prefix + name },
      ...listCategoryOptions(categories, id, `${prefix}${name} › `),
    ]);
}

function listFields({ title, body, startsAt, endsAt, categoryId, productSku }, categories) {
  const options = [{ value: '', label: 'None' }, ...listCategoryOptions(categories)];
  const buildDateProps = (time) => ({ type: 'date', value: toUkDate(time), required: true });
  return [
    { name: 'title', label: 'Title', value: title ?? '', maxlength: MAX_TITLE_LENGTH, required: true },
    {
      name: 'body',
      label: 'Text',
      type: 'textarea',
      value: body ?? '',
      maxlength: MAX_BODY_LENGTH,
      required: true,
    },
    { name: 'startDate', label: 'First day', ...buildDateProps(startsAt) },
    { name: 'endDate', label: 'Last day', ...buildDateProps(endsAt) },
    { name: 'categoryId', label: 'Category to open', value: categoryId ?? '', options },
    { name: 'productSku', label: 'Or the SKU of a product to open', value: productSku ?? '' },
  ];
}

function ImageFields({ storedImageUrl }) {
  const uploadedImageUrl = uploadedImageUrlSchema.safeParse(useRefusedForm()?.values.uploadedImageUrl).data;
  const imageUrl = uploadedImageUrl ?? storedImageUrl;
  const preview = html`<div class="photos"><img src=${imageUrl} alt="Chosen for this offer" /></div>
    <${Checkbox} name="removeImage" label="Remove this picture" />`;
  return html`
    ${uploadedImageUrl && html`<input type="hidden" name="uploadedImageUrl" value=${uploadedImageUrl} />`}
    ${imageUrl && preview}
    <${Field}
      name="file"
      label=${imageUrl ? 'Replace the picture' : 'Picture (optional)'}
      type="file"
      accept="image/*"
      hint="Without one, the product's or category's picture is shown."
    />
  `;
}

export function OfferForm({ offer, version, categories }) {
  const fields = listFields(offer, categories);
  return html`<${Card} title="Details">
    <${Form} action="/staff/offers/${offer.id}" version=${version} submitLabel="Save offer" isMultipart>
      <${StoredDifferences} fields=${fields} />
      ${fields.map((field) => html`<${Field} ...${field} />`)}
      <${ImageFields} storedImageUrl=${offer.ownImageUrl} />
    <//>
  <//>`;
}

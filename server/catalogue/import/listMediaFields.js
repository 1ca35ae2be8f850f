/** Removes the items at `field` of `owner` that `isUnknown`. With none left, the stored list stays as it is. */
function removeItems(owner, field, isUnknown) {
  const items = owner[field]?.filter((item) => !isUnknown(item));
  if (items?.length > 0) owner[field] = items;
  else delete owner[field];
}

function createImageField(container, path) {
  return { kind: 'image', container, key: 'imageUrl', path, remove: () => delete container.imageUrl };
}

/** Takes the fields of a product, or an option set. */
function* listOwnedMediaFields(owner, path) {
  const { images = [], documents = [], options = [] } = owner;
  for (const [key, reference] of images.entries()) {
    const remove = () => removeItems(owner, 'images', (image) => image === reference);
    yield { kind: 'image', container: images, key, path: [...path, 'images'], remove };
  }
  for (const [index, container] of documents.entries()) {
    const remove = () => removeItems(owner, 'documents', (document) => document === container);
    yield { kind: 'document', container, key: 'url', path: [...path, 'documents', index], remove };
  }
  for (const [optionIndex, { choices }] of options.entries()) {
    for (const [index, choice] of choices.entries()) {
      if (choice.imageUrl)
        yield createImageField(choice, [...path, 'options', optionIndex, 'choices', index]);
    }
  }
}

/**
 * Yields `{ kind, container, key, path, remove() }` for each image and document of a parsed catalogue.
 * `container[key]` is its reference.
 */
export function* listMediaFields({ categories, optionSets, entries }) {
  for (const [index, category] of categories.entries()) {
    if (category.imageUrl) yield createImageField(category, ['categories', index]);
  }
  for (const [index, optionSet] of optionSets.entries())
    yield* listOwnedMediaFields(optionSet, ['optionSets', index]);
  for (const { fields, path } of entries) yield* listOwnedMediaFields(fields, path);
}

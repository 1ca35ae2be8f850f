/** Returns the configurator's `{ title, options }` steps. An option without a `stepTitle` is a step of its own. */
export function listSteps(product) {
  const steps = new Map();
  for (const option of product.options) {
    const key = option.stepTitle ?? option;
    if (!steps.has(key)) steps.set(key, { title: option.stepTitle ?? option.name, options: [] });
    steps.get(key).options.push(option);
  }
  return [...steps.values()];
}

/** Returns the `entries`, selections or problems, that belong to an option of `step`. */
export function filterByStep(entries, step) {
  return entries.filter(({ optionId }) => step.options.some((option) => option.id === optionId));
}

/** Returns whether the title of a step already names its only option, as "Grill" names "Grill module". */
export function isNamedAfterOption({ title, options }) {
  return options.length === 1 && options[0].name.startsWith(title);
}

/** Products within the catalogue limits whose rules are as costly as possible for the options engine. */

export const listIndexes = (length) => [...Array(length).keys()];

export function createOption(id, kind, choices) {
  return { id, name: id, kind, choices: choices.map((choice) => ({ label: choice.id, ...choice })) };
}

export function buildProduct(...options) {
  return { sku: 'TEST', priceExVatPence: 1000, images: [], options };
}

/** `selectCount` selects need distinct values out of one fewer, which takes a search exponential time to refute. */
function createPigeonholeOptions(selectCount) {
  const createChoice = (index, value) => ({
    id: `${index}-${value}`,
    excludes: listIndexes(index).map((otherIndex) => `${otherIndex}-${value}`),
  });
  return listIndexes(selectCount).map((index) => {
    const choices = listIndexes(selectCount - 1).map((value) => createChoice(index, value));
    return createOption(`select-${index}`, 'select', choices);
  });
}

export function buildPigeonholeProduct() {
  return buildProduct(...createPigeonholeOptions(24));
}

/** Choice `0-0` excludes 300 add-ons, and the reason for each meets a pigeonhole problem. */
export function buildManyReasonsProduct() {
  const addons = listIndexes(300).map((index) => ({ id: `addon-${index}`, excludes: ['0-0'] }));
  return buildProduct(...createPigeonholeOptions(17), createOption('addons', 'addon', addons));
}

/** Each link requires the next, and the last excludes `end`. */
export function buildChainProduct() {
  const links = listIndexes(598).map((index) => ({
    id: `link-${index}`,
    requiresAnyOf: [`link-${index + 1}`],
  }));
  return buildProduct(
    createOption('chain', 'addon', [{ id: 'end' }, ...links, { id: 'link-598', excludes: ['end'] }]),
  );
}

/** Each of 300 `owner` choices lists all 300 `member` choices in `ruleField`. */
export function buildDenseProduct(ruleField) {
  const members = listIndexes(300).map((index) => ({ id: `member-${index}` }));
  const memberIds = members.map(({ id }) => id);
  const owners = listIndexes(300).map((index) => ({ id: `owner-${index}`, [ruleField]: memberIds }));
  return buildProduct(createOption('owners', 'addon', owners), createOption('members', 'addon', members));
}

/** Neighbouring discounts exclude each other, so the lowest price is a maximum independent set. */
export function buildDiscountProduct() {
  const discounts = listIndexes(600).map((index) => ({
    id: `discount-${index}`,
    priceDeltaPence: -3,
    excludes: [`discount-${(index + 1) % 600}`],
  }));
  return buildProduct(createOption('discounts', 'addon', discounts));
}

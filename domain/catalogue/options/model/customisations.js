/** The rules of `text` and `number` options, whose selections hold a `value` in place of a choice. */

// Absorbs the binary rounding of decimal steps such as 0.1.
const STEP_TOLERANCE = 1e-9;
// Control characters, line and paragraph separators, and unpaired surrogates.
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Cs}]/u;

export function isCustomisation(option) {
  return option.kind === 'text' || option.kind === 'number';
}

export function formatCustomValue({ unit }, value) {
  return unit ? `${value} ${unit}` : String(value);
}

export function describeNumberRange(option) {
  const range = `${option.min} to ${formatCustomValue(option, option.max)}`;
  return `${range}, in steps of ${formatCustomValue(option, option.step)}`;
}

function countSteps({ min, step }, value) {
  return (value - min) / step;
}

function countStepsToMax(option) {
  return Math.floor(countSteps(option, option.max) + STEP_TOLERANCE);
}

/** Returns the nearest valid number above (`direction` 1) or below (-1) `value`, or `min` without a value. */
export function stepNumber(option, value, direction) {
  if (typeof value !== 'number') return option.min;
  const stepCount = countSteps(option, value);
  const nextStepCount =
    direction > 0 ? Math.floor(stepCount + STEP_TOLERANCE) + 1 : Math.ceil(stepCount - STEP_TOLERANCE) - 1;
  const clampedStepCount = Math.min(Math.max(nextStepCount, 0), countStepsToMax(option));
  return Number((option.min + clampedStepCount * option.step).toPrecision(12));
}

/** Returns the largest valid number, which is below `max` when the steps do not reach it. */
export function getLargestNumber(option) {
  return stepNumber(option, option.max, 1);
}

function validateNumber(option, value) {
  const isInRange = typeof value === 'number' && value >= option.min && value <= option.max;
  const stepCount = countSteps(option, value);
  if (!isInRange || Math.abs(stepCount - Math.round(stepCount)) > STEP_TOLERANCE) {
    return `${option.name} must be from ${describeNumberRange(option)}.`;
  }
}

function validateText({ name, maxLength }, value) {
  if (typeof value !== 'string' || UNPRINTABLE_PATTERN.test(value))
    return `${name} must be one line of text.`;
  if ([...value].length > maxLength) return `${name} can have up to ${maxLength} characters.`;
}

/** Returns a message for the customer, or undefined when `value` is valid for `option`. */
export function validateCustomValue(option, value) {
  return option.kind === 'number' ? validateNumber(option, value) : validateText(option, value);
}

export function priceCustomValue(option, value) {
  if (option.kind === 'text') return option.priceDeltaPence ?? 0;
  return Math.round(countSteps(option, value)) * (option.pricePerStepPence ?? 0);
}

/** Returns the least and the most that `option` can add to the unit price, as `{ min, max }`. */
export function getCustomPriceRange(option) {
  const isNumber = option.kind === 'number';
  const prices = [priceCustomValue(option, isNumber ? getLargestNumber(option) : undefined)];
  if (isNumber || !option.isRequired) prices.push(0);
  return { min: Math.min(...prices), max: Math.max(...prices) };
}

import { parseDoorWidth } from '../../accounts/addresses.js';

const MIN_WALL_LENGTH_MM = 300;
const MAX_WALL_LENGTH_MM = 50_000;

/** A wall's length is typed like a doorway's width. */
export const parseWallLength = parseDoorWidth;

/** The rule for an optional typed wall length, in the form of fieldRules.js. */
export function validateWallLength(text) {
  const lengthMm = parseWallLength(text);
  if (lengthMm !== null && !(lengthMm >= MIN_WALL_LENGTH_MM && lengthMm <= MAX_WALL_LENGTH_MM)) {
    return `Enter the length in whole millimetres, from ${MIN_WALL_LENGTH_MM} to ${MAX_WALL_LENGTH_MM.toLocaleString('en-GB')}. 2.4 metres is 2400.`;
  }
}

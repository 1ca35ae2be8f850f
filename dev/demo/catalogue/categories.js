import { coffeeAndBar } from './coffeeAndBar.js';
import { fryersAndGrills } from './fryersAndGrills.js';
import { ovens } from './ovens.js';
import { preparation } from './preparation.js';
import { ranges } from './ranges.js';
import { refrigeration } from './refrigeration.js';
import { servery } from './servery.js';
import { spares } from './spares/spares.js';
import { tablesAndSinks } from './tablesAndSinks.js';
import { warewashing } from './warewashing.js';

/**
 * A category is `{ id, name, coverSku, subcategories }`. A subcategory is `{ id, name, products }` and any
 * fields that its products share. A product has the fields of the import format, and these in addition:
 * - `sizeMm`: [width, depth, height].
 * - `illustration`: `draw`, a function from illustrations/, and its parameters other than the size and brand.
 * - `optionSets`: the sets themselves. A variant may also have a `sizeMm`, and an `illustration` of overrides.
 * - `guide`: the name of the file in guides/ that holds its manual and FAQs.
 */
export const categories = [
  ranges,
  ovens,
  fryersAndGrills,
  refrigeration,
  warewashing,
  coffeeAndBar,
  preparation,
  servery,
  tablesAndSinks,
  spares,
];

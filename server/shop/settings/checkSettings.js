import { parsePostcodeRange } from '@hobandhatch/domain/platform/postcodes.js';
import { formatExamples, quoteValue } from '../../platform/dataFiles/problems.js';
import { createUniquenessCheck } from '../../platform/dataFiles/schemas.js';

/** An invoice cannot be issued, or the help screen shown, without these. */
const REQUIRED_SECTIONS = ['contact', 'seller'];

/** Each postcode must have one tariff, so ranges may not overlap and one zone at most is the default. */
function checkZones(zones, problems) {
  const checkDefaultZone = createUniquenessCheck(problems, 'default zone');
  const rangesByArea = new Map();
  zones.forEach(({ name, postcodes }, zoneIndex) => {
    const path = ['delivery', 'zones', zoneIndex, 'postcodes'];
    if (postcodes.length === 0) checkDefaultZone(path, name, 'default');
    for (const text of postcodes) {
      const { area, firstDistrict, lastDistrict } = parsePostcodeRange(text);
      const ranges = rangesByArea.get(area) ?? [];
      const overlap = ranges.find(
        (range) => range.firstDistrict <= lastDistrict && firstDistrict <= range.lastDistrict,
      );
      if (overlap)
        problems.addProblem(path, `${text} overlaps ${overlap.text} of zone ${quoteValue(overlap.name)}`);
      else rangesByArea.set(area, [...ranges, { firstDistrict, lastDistrict, text, name }]);
    }
  });
}

function checkDepots(depots, removedDepots, problems) {
  const checkId = createUniquenessCheck(problems, 'depot id');
  const checkName = createUniquenessCheck(problems, 'depot name');
  depots.forEach(({ id, name }, index) => {
    checkId(['depots', index, 'id'], id, id.toLowerCase());
    checkName(['depots', index, 'name'], name, name.toLowerCase());
  });
  for (const { id, stockedSkus, openOrderNumbers } of removedDepots) {
    const addProblem = (cause) =>
      problems.addProblem(['depots'], `depot ${quoteValue(id)} cannot be left out: ${cause}`);
    if (stockedSkus.length > 0) {
      addProblem(`it has stock of ${formatExamples(stockedSkus)}. Keep it, or first set its stock to 0`);
    }
    if (openOrderNumbers.length > 0) {
      addProblem(
        `it has open orders (${formatExamples(openOrderNumbers)}). Keep it until they are completed or cancelled`,
      );
    }
  }
}

export function checkRequiredSections(settings, problems) {
  for (const section of REQUIRED_SECTIONS) {
    if (!settings[section]) problems.addProblem([section], 'is required in the first settings file');
  }
}

/** Checks the rules of parsed `settings` that involve several values or the depots in use. */
export function checkSettings(settings, removedDepots, problems) {
  checkZones(settings.delivery?.zones ?? [], problems);
  checkDepots(settings.depots ?? [], removedDepots, problems);
  problems.throwProblems();
}

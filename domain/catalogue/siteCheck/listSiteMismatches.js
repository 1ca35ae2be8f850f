import { getSupplyRank } from '../options/model/supplies.js';

const GAS_PHRASES = { natural: 'natural gas', lpg: 'LPG', none: 'no gas' };
const NEEDED_SUPPLY_PHRASES = {
  singlePhase: 'a hard-wired single-phase supply',
  threePhase: 'a three-phase supply',
};
const SITE_SUPPLY_PHRASES = { plug: '13 A sockets', singlePhase: 'single phase' };

function getKitchenName({ name }) {
  return name || 'your kitchen';
}

/** An upright item passes a doorway by its narrower side, and a suite one module at a time. */
function getPassingWidth({ dimensionsMm, moduleWidthMm }) {
  const widthMm = moduleWidthMm ?? dimensionsMm?.w;
  return widthMm && dimensionsMm.d ? Math.min(widthMm, dimensionsMm.d) : null;
}

/** Each check compares what the item needs with the `siteField` of a site, when both are known. */
const CHECKS = {
  gasType: {
    siteField: 'gasType',
    getNeed: (specification) => specification.gasType,
    isMet: (needed, available) => needed === available,
    describeMismatch: (needed, available, { site }) =>
      `This runs on ${GAS_PHRASES[needed]}, but ${getKitchenName(site)} has ${GAS_PHRASES[available]}.`,
  },
  electricalSupply: {
    siteField: 'electricalSupply',
    getNeed: (specification) => specification.electricalSupply,
    isMet: (needed, available) => getSupplyRank(needed) <= getSupplyRank(available),
    describeMismatch: (needed, available, { site }) =>
      `This needs ${NEEDED_SUPPLY_PHRASES[needed]}, but ${getKitchenName(site)} only has ${SITE_SUPPLY_PHRASES[available]}.`,
  },
  doorWidth: {
    siteField: 'doorWidthMm',
    getNeed: getPassingWidth,
    isMet: (neededMm, availableMm) => neededMm <= availableMm,
    describeMismatch: (neededMm, availableMm, { site, specification }) =>
      `${specification.moduleWidthMm ? 'The largest module' : 'This'} is ${neededMm} mm across at its narrowest, but the doorway at ${getKitchenName(site)} is ${availableMm} mm.`,
  },
  wallLength: {
    siteField: 'wallLengthMm',
    getNeed: (specification) => specification.dimensionsMm?.w,
    isMet: (neededMm, availableMm) => neededMm <= availableMm,
    describeMismatch: (neededMm, availableMm) =>
      `This is ${Math.ceil(neededMm - availableMm)} mm too wide for your ${availableMm} mm wall.`,
  },
};

/**
 * Compares the `specification` of an item with a `site`: `{ name, gasType, electricalSupply, doorWidthMm,
 * wallLengthMm }`, all optional. Returns `{ kind, isMet, message? }` for each check that has both its values.
 */
export function checkSite(specification, site) {
  if (!specification || !site) return [];
  return Object.entries(CHECKS).flatMap(([kind, { siteField, getNeed, isMet, describeMismatch }]) => {
    const available = site[siteField];
    const needed = available && getNeed(specification);
    if (!needed) return [];
    if (isMet(needed, available)) return { kind, isMet: true };
    return { kind, isMet: false, message: describeMismatch(needed, available, { site, specification }) };
  });
}

/** Returns `{ kind, message }` for each way in which an item is known not to suit `site`. */
export function listSiteMismatches(specification, site) {
  return checkSite(specification, site)
    .filter(({ isMet }) => !isMet)
    .map(({ kind, message }) => ({ kind, message }));
}

/** Returns the mismatches of priced `lines`, each with its `lineIndex`. */
export function listSiteWarnings(lines, site) {
  return lines.flatMap(({ specification }, lineIndex) =>
    listSiteMismatches(specification, site).map((mismatch) => ({ lineIndex, ...mismatch })),
  );
}

/** Returns whether `choice` is for the gas that `site` has. It is marked as such, and never preselected. */
export function isSiteGasChoice(choice, site) {
  return Boolean(choice.gasType) && choice.gasType === site?.gasType;
}

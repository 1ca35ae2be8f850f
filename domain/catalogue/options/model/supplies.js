export const GAS_TYPE_LABELS = { natural: 'Natural gas', lpg: 'LPG' };
export const GAS_TYPES = Object.keys(GAS_TYPE_LABELS);
export const SITE_GAS_TYPE_LABELS = { ...GAS_TYPE_LABELS, none: 'No gas' };

export const ELECTRICAL_SUPPLY_LABELS = {
  plug: '13 A plug',
  singlePhase: 'Single phase, hard-wired',
  threePhase: 'Three phase',
};
/** In ascending order: a site that has one supply also has those before it. */
export const ELECTRICAL_SUPPLIES = Object.keys(ELECTRICAL_SUPPLY_LABELS);

/** Returns the index of `electricalSupply` in ELECTRICAL_SUPPLIES, or -1 when it is unknown. */
export function getSupplyRank(electricalSupply) {
  return ELECTRICAL_SUPPLIES.indexOf(electricalSupply);
}

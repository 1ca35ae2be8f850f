/** What can stand on top of a module, which is a choice with a positive `widthDeltaMm`. */
export const MODULE_TOPS = [
  'burners',
  'induction',
  'solidTop',
  'griddle',
  'chargrill',
  'fryer',
  'pastaBoiler',
  'bainMarie',
  'brattPan',
  'worktop',
];

/** The front below a worktop. On a choice that is not a module, it applies to every module without its own. */
export const MODULE_FRONTS = ['oven', 'drawers', 'doors'];

const FITTINGS = [
  'legs',
  'castors',
  'plinth',
  'splashback',
  'shelf',
  'undershelf',
  'salamander',
  'handrail',
  'tap',
  'endPanels',
];

/** The values of a choice's `drawingParts`. */
export const DRAWING_PARTS = [...MODULE_TOPS, ...MODULE_FRONTS, ...FITTINGS];

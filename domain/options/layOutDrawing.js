import { MODULE_FRONTS, MODULE_TOPS } from './drawingParts.js';
import { isOptionRequired, listChoices, listSelectedChoices } from './selections.js';
import { calculateSpecification } from './specification.js';

const DEFAULT_HEIGHT_MM = 900;
const DEFAULT_DEPTH_MM = 700;
// Width that belongs to no module is drawn as end panels up to this, and as a unit of its own above it.
const MAX_END_PANELS_WIDTH_MM = 200;
const VACANT_WIDTH_MM = 400;

function isModule({ widthDeltaMm, drawingParts }) {
  return widthDeltaMm > 0 && !drawingParts?.includes('endPanels');
}

function findPart(parts, candidates) {
  return parts.find((part) => candidates.includes(part));
}

function buildModule(choice, sharedParts = []) {
  const parts = choice.drawingParts ?? [];
  const top = findPart(parts, MODULE_TOPS) ?? 'worktop';
  return {
    label: choice.label,
    widthMm: choice.widthDeltaMm,
    top,
    front: findPart([...parts, ...sharedParts], MODULE_FRONTS) ?? (parts.length > 0 ? 'open' : 'panel'),
    hasControls: top !== 'worktop' || choice.powerKwDelta > 0 || choice.gasKwDelta > 0,
  };
}

/** Lays out `choice` alone, like `layOutDrawing`. Returns null unless it is a module with drawing parts. */
export function layOutModule(choice) {
  if (!isModule(choice) || !choice.drawingParts?.length) return null;
  return {
    modules: [{ ...buildModule(choice), offsetMm: 0 }],
    endPanelWidthMm: 0,
    widthMm: choice.widthDeltaMm,
    vacantWidthMm: 0,
    heightMm: DEFAULT_HEIGHT_MM,
    depthMm: DEFAULT_DEPTH_MM,
    fittings: new Set(),
  };
}

/**
 * Lays out the front view of a modular or made-to-measure product in millimetres.
 * Returns null for any other product, and while there is nothing to draw.
 * `modules` run left to right in catalogue order, and with both end panels they add up to `widthMm`.
 * `vacantWidthMm` is room to mark at the right while a module has still to be chosen.
 */
export function layOutDrawing(product, selections) {
  const choices = listChoices(product).map(({ choice }) => choice);
  const isModular = choices.some(isModule);
  if (!isModular && !product.options.some((option) => option.dimension)) return null;

  const chosen = listSelectedChoices(product, selections);
  const listParts = (entries) => entries.flatMap(({ choice }) => choice.drawingParts ?? []);
  const sharedParts = listParts(chosen.filter(({ choice }) => !isModule(choice)));
  const units = chosen
    .filter(({ choice }) => isModule(choice))
    .map(({ option, choice }) => ({ ...buildModule(choice, sharedParts), optionId: option.id }));

  const { w, h, d } = calculateSpecification(product, selections).dimensionsMm;
  const baseWidthMm = Math.max(
    0,
    units.reduce((remainder, unit) => remainder - unit.widthMm, w ?? 0),
  );
  const hasBaseUnit = baseWidthMm > (isModular ? MAX_END_PANELS_WIDTH_MM : 0);
  if (hasBaseUnit) {
    // Without drawing parts nothing says that the product is a bench, so it is a plain case of the right size.
    const isBench = !isModular && choices.some((choice) => choice.drawingParts?.length > 0);
    units.unshift({
      label: product.title,
      widthMm: baseWidthMm,
      top: 'worktop',
      front: isBench ? 'bench' : 'panel',
    });
  }

  if (units.length === 0) return null;

  const endPanelWidthMm = hasBaseUnit ? 0 : baseWidthMm / 2;
  let nextOffsetMm = endPanelWidthMm;
  const modules = units.map((unit) => {
    nextOffsetMm += unit.widthMm;
    return { ...unit, offsetMm: nextOffsetMm - unit.widthMm };
  });
  const awaitsModule = (option) =>
    isOptionRequired(option) &&
    option.choices?.some(isModule) &&
    !chosen.some((entry) => entry.option === option);
  return {
    modules,
    endPanelWidthMm,
    widthMm: nextOffsetMm + endPanelWidthMm,
    vacantWidthMm: product.options.some(awaitsModule) ? VACANT_WIDTH_MM : 0,
    heightMm: h || DEFAULT_HEIGHT_MM,
    depthMm: d || DEFAULT_DEPTH_MM,
    fittings: new Set(listParts(chosen)),
    finishColor: chosen.findLast(({ choice }) => choice.drawingColor)?.choice.drawingColor,
  };
}

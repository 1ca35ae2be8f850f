import { isModule } from '../options/model/choices.js';
import { isOptionRequired, listChoices, listSelectedChoices } from '../options/model/selections.js';
import { calculateSpecification } from '../options/specification.js';
import { MODULE_FRONTS, MODULE_TOPS } from './drawingParts.js';

const DEFAULT_HEIGHT_MM = 900;
const DEFAULT_DEPTH_MM = 700;
// Width that belongs to no module is drawn as end panels up to this, and as a unit of its own above it.
const MAX_END_PANELS_WIDTH_MM = 200;
const VACANT_WIDTH_MM = 400;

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
    fittings: [],
  };
}

function listDrawingParts(entries) {
  return entries.flatMap(({ choice }) => choice.drawingParts ?? []);
}

function sumWidths(modules) {
  return modules.reduce((sum, module) => sum + module.widthMm, 0);
}

function listChosenModules(chosen) {
  const sharedParts = listDrawingParts(chosen.filter(({ choice }) => !isModule(choice)));
  return chosen
    .filter(({ choice }) => isModule(choice))
    .map(({ option, choice }) => ({ ...buildModule(choice, sharedParts), optionId: option.id }));
}

/** Draws the width that belongs to no chosen module. */
function buildBaseModule(product, widthMm, isModular) {
  // Without drawing parts nothing identifies the product as a bench, so it is a plain case of the right size.
  const isBench = !isModular && listDrawingParts(listChoices(product)).length > 0;
  return { label: product.title, widthMm, top: 'worktop', front: isBench ? 'bench' : 'panel' };
}

function lacksRequiredModule(product, chosen) {
  return product.options.some(
    (option) =>
      isOptionRequired(option) &&
      option.choices?.some(isModule) &&
      !chosen.some((entry) => entry.option === option),
  );
}

/**
 * Lays out the front view of a modular or made-to-measure product in millimetres.
 * Returns null for any other product, and while there is nothing to draw.
 * `modules` run left to right in catalogue order, and with both end panels they add up to `widthMm`.
 * `vacantWidthMm` is the width to mark at the right while a module has still to be chosen.
 */
export function layOutDrawing(product, selections) {
  const isModular = listChoices(product).some(({ choice }) => isModule(choice));
  if (!isModular && !product.options.some((option) => option.dimension)) return null;

  const chosen = listSelectedChoices(product, selections);
  const modules = listChosenModules(chosen);
  const { w, h, d } = calculateSpecification(product, selections).dimensionsMm;
  const baseWidthMm = w === null ? (product.dimensionsMm?.w ?? 0) : Math.max(0, w - sumWidths(modules));
  const hasBaseModule = baseWidthMm > (isModular ? MAX_END_PANELS_WIDTH_MM : 0);
  if (hasBaseModule) modules.unshift(buildBaseModule(product, baseWidthMm, isModular));
  if (modules.length === 0) return null;

  const endPanelWidthMm = hasBaseModule ? 0 : baseWidthMm / 2;
  return {
    modules: modules.map((module, index) => ({
      ...module,
      offsetMm: endPanelWidthMm + sumWidths(modules.slice(0, index)),
    })),
    endPanelWidthMm,
    widthMm: sumWidths(modules) + 2 * endPanelWidthMm,
    vacantWidthMm: lacksRequiredModule(product, chosen) ? VACANT_WIDTH_MM : 0,
    heightMm: h || DEFAULT_HEIGHT_MM,
    isWidthKnown: w !== null,
    isHeightKnown: Boolean(h),
    depthMm: d || DEFAULT_DEPTH_MM,
    fittings: [...new Set(listDrawingParts(chosen))],
    finishColor: chosen.findLast(({ choice }) => choice.drawingColor)?.choice.drawingColor,
  };
}

import sharp from 'sharp';
import { MARGIN, renderDocument, writeHeading, writeParagraph, writeTable } from './pageLayout.js';

const IMAGE_POINTS = 190;
const IMAGE_PIXELS = 400;
const RETAILER_OPTION_IDS = ['placement', 'removal', 'warranty', 'asset-tag'];

function formatDimensions({ w, d, h }) {
  return w > 0 ? `${w} W × ${d} D × ${h} H mm` : `${d} D × ${h} H mm; the width depends on the modules`;
}

function listSpecifications({
  sku,
  partNumber,
  barcodes,
  variants,
  specifications = [],
  dimensionsMm,
  weightKg,
  powerKw,
  gasKw,
  compatibleWith,
}) {
  return [
    ['Product code', sku],
    variants && ['Models', variants.map((variant) => variant.sku).join(', ')],
    partNumber && ['Part number', partNumber],
    barcodes && ['Barcode', barcodes.join(', ')],
    ...specifications.map(({ name, value }) => [name, value]),
    dimensionsMm && ['Dimensions', formatDimensions(dimensionsMm)],
    ['Weight', `${weightKg} kg`],
    powerKw && ['Electrical load', `${powerKw} kW`],
    gasKw && ['Gas input', `${gasKw} kW`],
    compatibleWith && ['Fits', compatibleWith.join(', ')],
  ].filter(Boolean);
}

function describeOption({ kind, choices, min, max, unit }) {
  if (kind === 'number') return `${min} to ${max} ${unit}`;
  return choices.map((choice) => choice.label).join('; ');
}

/** Returns the PDF spec sheet of `product`, illustrated with the image `imageBytes` and headed in its brand's `color`. */
export async function renderSpecSheet(product, imageBytes, color) {
  const illustration = await sharp(imageBytes)
    .resize(IMAGE_PIXELS)
    .flatten({ background: '#F6F2FB' })
    .jpeg({ quality: 88 })
    .toBuffer();
  return renderDocument(
    { masthead: product.brand, kind: 'Spec sheet', title: product.title, color },
    (document) => {
      const top = document.y + 14;
      document.image(illustration, MARGIN, top, { width: IMAGE_POINTS });
      writeParagraph(document, product.description, MARGIN + IMAGE_POINTS + 22, top + 4);
      document.y = top + IMAGE_POINTS;
      writeHeading(document, 'Specification', color);
      writeTable(document, listSpecifications(product), 130);
      const options = product.options.filter(({ id }) => !RETAILER_OPTION_IDS.includes(id));
      if (options.length === 0) return;
      writeHeading(document, 'Options', color);
      writeTable(
        document,
        options.map((option) => [option.name, describeOption(option)]),
        130,
      );
    },
  );
}

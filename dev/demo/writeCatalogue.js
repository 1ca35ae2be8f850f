import { writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import pMap from 'p-map';
import sharp from 'sharp';
import { categories } from './catalogue/categories.js';
import { renderManual } from './documents/renderManual.js';
import { renderSpecSheet } from './documents/renderSpecSheet.js';
import { renderDimensionDrawing, renderIllustration } from './drawing/renderIllustration.js';
import { listProducts } from './listProducts.js';

const MIN_DIMENSION_DRAWING_WEIGHT_KG = 45;

/** The importer would enlarge an SVG to its largest variant, which nearly doubles the seeding time. */
function rasterizeSvg(svg) {
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}

/** Heavy items get a dimension drawing, provided that their illustration is drawn at the listed width and height. */
function hasDimensionDrawing({ weightKg, dimensionsMm }, { w, h }) {
  return (
    weightKg >= MIN_DIMENSION_DRAWING_WEIGHT_KG && w > 0 && dimensionsMm?.w === w && dimensionsMm.h === h
  );
}

function writeChoiceImages({ sku, options }, productIllustration, saveFile) {
  const writeChoice = async ({ illustration, ...choice }) => {
    if (!illustration) return choice;
    const svg = renderIllustration(productIllustration.draw({ ...productIllustration, ...illustration }));
    return { ...choice, imageUrl: saveFile(`${sku}.${choice.id}.png`, await rasterizeSvg(svg)) };
  };
  return pMap(options, async (option) => ({
    ...option,
    choices: await pMap(option.choices ?? [], writeChoice),
  }));
}

/** Returns the `images` and `documents` of a product or variant. */
async function writeMedia({ illustration, guide, ...product }, saveFile) {
  const { sku } = product;
  const shapes = illustration.draw(illustration);
  const imageBytes = await rasterizeSvg(renderIllustration(shapes));
  const images = [saveFile(`${sku}.png`, imageBytes)];
  if (hasDimensionDrawing(product, illustration)) {
    const svg = renderDimensionDrawing(shapes, product.dimensionsMm);
    images.push(saveFile(`${sku}.dimensions.png`, await rasterizeSvg(svg)));
  }
  const specSheet = await renderSpecSheet(product, imageBytes, illustration.brand.color);
  const documents = [
    { kind: 'specSheet', title: `${sku} spec sheet`, url: saveFile(`${sku}.pdf`, specSheet) },
  ];
  if (guide) documents.push({ kind: 'manual', title: guide.title, url: `${guide.id}.pdf` });
  return { images, documents };
}

async function writeVariantFiles(family, { illustration: overrides, ...variant }, saveFile) {
  if (!overrides) return variant;
  const illustration = { ...family.illustration, ...variant.dimensionsMm, ...overrides };
  return {
    ...variant,
    ...(await writeMedia(
      { ...family, ...variant, illustration, options: [], variants: undefined },
      saveFile,
    )),
  };
}

async function writeProductFiles(source, saveFile) {
  const { illustration, guide, optionSets, variants, ...product } = source;
  return {
    ...product,
    ...(await writeMedia(source, saveFile)),
    options: await writeChoiceImages(product, illustration, saveFile),
    optionSetIds: optionSets.map(({ id }) => id),
    variants: variants && (await pMap(variants, (variant) => writeVariantFiles(source, variant, saveFile))),
  };
}

function listCategories() {
  return categories.flatMap(({ id: parentId, name: parentName, coverSku, subcategories }) => [
    { id: parentId, name: parentName, imageUrl: `${coverSku}.png` },
    ...subcategories.map(({ id, name, products }) => ({
      id,
      name,
      parentId,
      imageUrl: `${products[0].sku}.png`,
    })),
  ]);
}

/** Writes the demo catalogue with its illustrations and PDFs into `outputDirectory`. Returns the JSON file's path. */
export async function writeCatalogue(outputDirectory, now) {
  const saveFile = (fileName, content) => {
    writeFileSync(join(outputDirectory, fileName), content);
    return fileName;
  };
  const sources = listProducts(now);
  const guidesById = new Map(sources.filter(({ guide }) => guide).map(({ guide }) => [guide.id, guide]));
  for (const guide of guidesById.values()) saveFile(`${guide.id}.pdf`, await renderManual(guide));
  const products = await pMap(sources, (source) => writeProductFiles(source, saveFile), {
    concurrency: 2 * availableParallelism(),
  });
  const optionSets = [...new Set(sources.flatMap((source) => source.optionSets))];
  return join(
    outputDirectory,
    saveFile('catalogue.json', JSON.stringify({ categories: listCategories(), optionSets, products })),
  );
}

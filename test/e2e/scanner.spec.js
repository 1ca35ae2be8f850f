import { createProduct, RANGE_OPTIONS } from '../support/factories.js';
import { createHob } from '../support/goods.js';
import { fillFields, getScreen, pressButton } from './support/app.js';
import { FAKE_CAMERA_OPTIONS, writeBarcodeVideo } from './support/camera.js';
import { generateGtin, getHeading } from './support/catalogue.js';
import { expect, test } from './support/fixtures.js';
import { getPicker } from './support/options.js';

test.use(FAKE_CAMERA_OPTIONS);
test.beforeEach(() => writeBarcodeVideo('code128', 'UNKNOWN'));

const createSpare = (shop, barcode) => createProduct(shop, { type: 'spare', barcodes: [barcode] });

test('acceptance 4: with the camera denied, the scanner explains why and takes a typed code', async ({
  page,
  context,
  shop,
}) => {
  const spare = await createSpare(shop, generateGtin(13));
  await context.clearPermissions();
  await page.goto('/');
  await pressButton(page, 'Scan a barcode');
  await expect(page.getByText('The scanner needs your camera')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await pressButton(page, 'Find product');
  await expect(page.getByRole('alert')).toContainText('Enter the number under the barcode');
  await fillFields(page, { 'Barcode or product code': spare.barcodes[0] });
  await pressButton(page, 'Find product');
  await expect(getHeading(page, spare.title)).toBeVisible();
});

test('acceptance 5: scanning the EAN-13, UPC-A or Code 128 of a spare opens its page', async ({
  page,
  shop,
}) => {
  const barcodes = { ean13: generateGtin(13), upca: generateGtin(12), code128: `SP-${generateGtin(8)}` };
  for (const [symbology, barcode] of Object.entries(barcodes)) {
    const spare = await createSpare(shop, barcode);
    await page.goto('about:blank');
    await writeBarcodeVideo(symbology, barcode);
    await page.goto('/scan');
    await expect(getHeading(page, spare.title)).toBeVisible();
  }
});

test("a variant's barcode opens its family with that variant chosen", async ({ page, shop }) => {
  const barcode = generateGtin(13);
  await createHob(shop, { lpg: { barcodes: [barcode] } });
  await writeBarcodeVideo('ean13', barcode);
  await page.goto('/scan');
  await expect(getPicker(page, 'Gas type')).toHaveValue('lpg');
});

test('a typed part number or configured SKU opens its product', async ({ page, context, shop }) => {
  const spare = await createProduct(shop, { type: 'spare', partNumber: 'ZK.410/P7' });
  const range = await createProduct(shop, { options: RANGE_OPTIONS });
  const submitCode = async (code) => {
    await fillFields(page, { 'Barcode or product code': code });
    await pressButton(page, 'Find product');
  };
  await context.clearPermissions();
  await page.goto('/scan');
  await submitCode('zk.410/p7');
  await expect(getHeading(page, spare.title)).toBeVisible();
  await pressButton(page, 'Back');
  await submitCode(`${range.sku}-P`);
  await expect(getPicker(page, 'Gas type')).toHaveValue('lpg');
});

test('an unknown code offers a manual search, and the torch toggles', async ({ page }) => {
  await page.goto('/scan');
  await expect(page.getByText('No product for this code')).toBeVisible();
  await pressButton(page, 'Turn torch on');
  await pressButton(page, 'Turn torch off');
  await pressButton(page, 'Search instead');
  await expect(page.getByRole('searchbox')).toHaveValue('UNKNOWN');
});

test.describe('camera events', () => {
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      globalThis.detections = [];
      // expo-camera prefers the browser's own detector. A real camera also reports new bounds with each event.
      globalThis.BarcodeDetector = class {
        detect = async () =>
          globalThis.detections
            .splice(0)
            .map((detection, x) => ({ ...detection, boundingBox: new DOMRect(x, 0, 9, 9) }));
      };
    }),
  );
  const emitDetections = (page, detections) =>
    page.evaluate((items) => globalThis.detections.push(...items), detections);

  test('a UPC-A opens the same spare however it is reported, and an event without data is ignored', async ({
    page,
    shop,
  }) => {
    const upc = generateGtin(12);
    const spare = await createSpare(shop, upc);
    await page.goto('/scan');
    for (const [format, rawValue] of [
      ['upc_a', upc],
      ['ean_13', upc],
      ['ean_13', `0${upc}`],
    ]) {
      await emitDetections(page, [{ format }, { format, rawValue }]);
      await expect(getHeading(page, spare.title)).toBeVisible();
      await pressButton(page, 'Back');
      await pressButton(page, 'Scan again');
    }
  });

  test('30 identical events cause one lookup and one navigation, and the next scan works', async ({
    page,
    shop,
  }) => {
    const spares = [await createSpare(shop, generateGtin(13)), await createSpare(shop, generateGtin(13))];
    const requestedBarcodes = [];
    page.on('request', (request) =>
      requestedBarcodes.push(...new URL(request.url()).searchParams.getAll('barcode')),
    );
    await page.goto('/scan');
    for (const spare of spares) {
      await emitDetections(page, Array(30).fill({ format: 'ean_13', rawValue: spare.barcodes[0] }));
      await expect(getHeading(page, spare.title)).toBeVisible();
      await pressButton(page, 'Back');
      await expect(getScreen(page).getByText('Last match')).toBeVisible();
    }
    expect(requestedBarcodes).toEqual(spares.flatMap((spare) => spare.barcodes));
  });
});

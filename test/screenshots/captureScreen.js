import { fileURLToPath } from 'node:url';
import { expectNoAxeViolations } from '../e2e/support/accessibility.js';
import { test } from '../e2e/support/fixtures.js';

const LARGE_TEXT_SCALE = 1.5;

/** Imitates the system's text size setting, which the web build does not have, by scaling the style rules. */
function scaleText(scale) {
  globalThis.scaledRules ??= new WeakSet();
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!rule.style || globalThis.scaledRules.has(rule)) continue;
    globalThis.scaledRules.add(rule);
    for (const property of ['fontSize', 'lineHeight']) {
      if (rule.style[property].endsWith('px'))
        rule.style[property] = `${parseFloat(rule.style[property]) * scale}px`;
    }
  }
}

/** Saves build/screenshots/DEVICE/NAME.png and reports axe violations. Wait for the screen's content first. */
export async function captureScreen(page, name) {
  const deviceName = test.info().project.name;
  if (deviceName === 'large-text') await page.evaluate(scaleText, LARGE_TEXT_SCALE);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top > innerHeight ||
        image.getBoundingClientRect().left > innerWidth,
    ),
  );
  await expectNoAxeViolations(page, name);
  await page.screenshot({
    path: fileURLToPath(new URL(`../../build/screenshots/${deviceName}/${name}.png`, import.meta.url)),
  });
}

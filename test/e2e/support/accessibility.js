import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './fixtures.js';

/** Fails the test, without stopping it, for each axe violation on `page`. Wait for the screen's content first. */
export async function expectNoAxeViolations(page, screenName) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  const summaries = violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`,
  );
  expect.soft(summaries, `axe violations on ${screenName}`).toEqual([]);
}

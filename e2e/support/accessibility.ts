import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function listSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode does not open a second tab for each page; no page has a frame.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

import AxeBuilder from '@axe-core/playwright';
import { findSmallTargets } from './support/findSmallTargets';
import { expect, test } from './support/test';
import { VIEWPORTS } from './support/viewports';
import { runTour, TOURS } from './tours';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

for (const tour of TOURS) {
  test(`${tour.name} has no WCAG AA violation`, async ({ phone, page }) => {
    await runTour(phone, tour, async stateName => {
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
      const failures = violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
      );
      expect.soft(failures, stateName).toEqual([]);
    });
  });

  test(`${tour.name} has 48 dp touch targets on a small phone`, async ({ phone, page }) => {
    await page.setViewportSize(VIEWPORTS.small);
    await runTour(phone, tour, async stateName => {
      expect.soft(await findSmallTargets(page), stateName).toEqual([]);
    });
  });
}

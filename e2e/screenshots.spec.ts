import { test } from './support/test';
import { VIEWPORTS } from './support/viewports';
import { runTour, TOURS } from './tours';

const DISPLAYS = [
  { name: 'phone', viewport: VIEWPORTS.phone, fontScale: 1 },
  { name: 'small', viewport: VIEWPORTS.small, fontScale: 1 },
  { name: 'landscape', viewport: VIEWPORTS.landscape, fontScale: 1 },
  { name: 'large-text', viewport: VIEWPORTS.phone, fontScale: 2 },
];

for (const { name, viewport, fontScale } of DISPLAYS) {
  test.describe(name, () => {
    test.use({ viewport });
    for (const tour of TOURS) {
      test(tour.name, async ({ phone, page }) => {
        phone.fontScale = fontScale;
        await runTour(phone, tour, async stateName => {
          await page.screenshot({ path: `artifacts/screenshots/${name}/${stateName}.png` });
        });
      });
    }
  });
}

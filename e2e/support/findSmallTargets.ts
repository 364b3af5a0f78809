import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = ['button', 'switch', 'radio', 'checkbox', 'tab', 'slider'];
const CONTROL_SELECTOR = ['input', ...CONTROL_ROLES.map(role => `[role=${role}]`)].join(', ');

interface Target {
  name: string | null;
  width: number;
  height: number;
}

export async function findSmallTargets(page: Page): Promise<Target[]> {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        width: Math.round(element.getBoundingClientRect().width),
        height: Math.round(element.getBoundingClientRect().height),
      })),
    );
  return targets.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

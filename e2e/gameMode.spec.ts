import type { Phone } from './support/Phone';
import { expect, test } from './support/test';
import { VIEWPORTS } from './support/viewports';

const CENTER = { x: VIEWPORTS.phone.width / 2, y: VIEWPORTS.phone.height / 2 };

async function holdUnlockIcon(phone: Phone) {
  const icon = phone.getControl('button', 'Hold to unlock');
  await icon.hover();
  await phone.page.mouse.down();
  await icon.waitFor({ state: 'hidden' });
  await phone.page.mouse.up();
}

async function getSystemSetting(phone: Phone, name: 'brightness' | 'volume' | 'isDoNotDisturbOn') {
  return (await phone.getDeviceState('system'))[name];
}

test.beforeEach(({ phone }) => phone.openScenario('library'));

test('acceptance 6 - the saved crosshair is centered and lets taps through', async ({
  phone,
  page,
}) => {
  await phone.openFromTab('Game Mode', /^Crosshair,/);
  await phone.tapControl('radio', 'Circle');
  await phone.tapControl('radio', 'Red');
  await phone.tapButtons('Save');
  await phone.tapControl('tab', 'Games');
  await phone.openPanel();
  await phone.tapControl('switch', 'Crosshair');
  await phone.tapButtons('Close panel');

  const ring = page.getByTestId('crosshair').locator('circle[stroke="#ff453a"]');
  expect(await ring.boundingBox()).toEqual({
    x: CENTER.x - 12,
    y: CENTER.y - 12,
    width: 24,
    height: 24,
  });
  await page.mouse.click(CENTER.x, CENTER.y);
  await expect(phone.getText(/Taps: 1$/)).toBeVisible();
});

for (const [title, role, name] of [
  ['acceptance 7 - Touch Lock', 'switch', 'Touch Lock'],
  ['idle mode', 'button', 'Idle'],
] as const) {
  test(`${title} ignores taps until the lock icon is held`, async ({ phone, page }) => {
    await phone.openPanel();
    await phone.tapControl(role, name);
    await phone.getControl('button', 'Hold to unlock').waitFor();
    await page.mouse.click(CENTER.x, 200, { clickCount: 3 });
    await holdUnlockIcon(phone);
    await page.mouse.click(CENTER.x, 200);
    await expect(phone.getText(/Taps: 1$/)).toBeVisible();
  });
}

test('acceptance 8 - brightness set in the panel lasts until End session', async ({ phone }) => {
  await phone.openPanel();
  await phone.setSlider('Brightness', 90);
  await expect.poll(() => getSystemSetting(phone, 'brightness')).toBe(90);
  await phone.tapButtons('End session');
  await expect.poll(() => getSystemSetting(phone, 'brightness')).toBe(40);
});

test('acceptance 12 - G-Stats shows no network and no ping in airplane mode', async ({ phone }) => {
  await phone.openPanel();
  await phone.tapControl('switch', 'G-Stats');
  await phone.getText('18 ms').waitFor();
  await phone.changeDevice({ isAirplaneMode: true });
  await expect(phone.getControl('group', 'G-Stats readings')).toContainText('NetworknonePing—');
});

test('the panel keeps its header and actions on a low screen', async ({ phone, page }) => {
  await phone.openPanel();
  await page.setViewportSize({ width: 640, height: 300 });
  await phone.tapControl('switch', 'Haptic');
  await expect(phone.getControl('button', 'Close panel')).toBeInViewport({ ratio: 1 });
  await expect(phone.getControl('button', 'End session')).toBeInViewport({ ratio: 1 });
});

test('the bubble starts at the edge that it was dragged to in Settings', async ({
  phone,
  page,
}) => {
  await phone.tapControl('tab', 'Settings');
  await phone.getControl('button', 'Bubble on the left edge').hover();
  await page.mouse.down();
  await page.mouse.move(280, 150, { steps: 10 });
  await page.mouse.up();
  await phone.getControl('button', 'Bubble on the right edge').waitFor();
  await phone.openFromTab('Games', 'Play');
  const bubble = await phone.getControl('button', 'Open game tools').boundingBox();
  expect(bubble?.x).toBeGreaterThan(CENTER.x);
});

test('Do Not Disturb is on during a session once its access is granted', async ({ phone }) => {
  await phone.runOnDevice(device => device.setPermissions({ doNotDisturb: false }));
  await phone.tapControl('tab', 'Game Mode');
  await phone.tapControl('switch', 'Do Not Disturb');
  await phone.tapButtons('Grant');
  await phone.answerDialog('Allow');
  await phone.openFromTab('Games', 'Play');
  await expect.poll(() => getSystemSetting(phone, 'isDoNotDisturbOn')).toBe(true);
  await phone.tapButtons('Open game tools', 'End session');
  await expect.poll(() => getSystemSetting(phone, 'isDoNotDisturbOn')).toBe(false);
});

test.describe('a game’s profile', () => {
  test.beforeEach(({ phone }) => phone.tapButtons('Menu for Ember Strike', 'Per-game settings'));

  test('sets the volume of its session', async ({ phone }) => {
    await phone.tapControl('radio', 'Volume: Set');
    await phone.setSlider('Volume for this game', 20);
    await phone.tapButtons('Back', 'Play');
    await expect.poll(() => getSystemSetting(phone, 'volume')).toBe(20);
  });

  test('starts Net Optimizer before the game', async ({ phone }) => {
    await phone.tapControl('radio', 'Start Net Optimizer: On');
    await phone.tapButtons('Back', 'Play');
    await phone.answerDialog('OK');
    await phone.tapButtons('Open game tools');
    await expect(phone.getControl('switch', 'Net Optimizer')).toBeChecked();
  });

  test('with No overlay starts a session without a bubble', async ({ phone }) => {
    await phone.tapControl('switch', 'No overlay');
    await phone.tapButtons('Back', 'Play');
    await phone.getControl('button', 'Leave game').waitFor();
    await expect(phone.getControl('button', 'Open game tools')).toBeHidden();
    await phone.tapButtons('Leave game');
    await expect(phone.getText('Playing now')).toBeVisible();
  });
});

test('an ended session appears in the history with its capture', async ({ phone, page }) => {
  await phone.tapButtons('Tile Drift', 'Open game tools', 'Screenshot');
  await phone.answerDialog('Start now');
  await phone.tapButtons(
    'Open game tools',
    'End session',
    'Leave game',
    /^Last 7 days/,
    /^Tile Drift,/,
  );
  await expect(page.getByRole('dialog').getByTestId('capture-thumbnail')).toHaveCount(1);
});

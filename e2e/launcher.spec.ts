import type { Page } from '@playwright/test';
import { expect, test } from './support/test';
import { VIEWPORTS } from './support/viewports';

/** Above the 300 ms that start a drag, and below the 500 ms limit of a tap gesture. */
const SHORT_HOLD_MS = 400;

/** Labels in reading order. The grid positions its tiles with transforms, not by DOM order. */
function getTileLabels(page: Page) {
  return page.getByTestId('game-tile').evaluateAll(tiles =>
    tiles
      .map(tile => ({
        label: tile.querySelector('[role=button]')?.ariaLabel,
        box: tile.getBoundingClientRect(),
      }))
      .sort((first, second) => Math.round(first.box.y - second.box.y) || first.box.x - second.box.x)
      .map(tile => tile.label),
  );
}

async function expectTilesAcrossRestart(page: Page, labels: string[]) {
  await expect.poll(() => getTileLabels(page)).toEqual(labels);
  await page.reload();
  await expect.poll(() => getTileLabels(page)).toEqual(labels);
}

test('acceptance 1 - a fresh install has no games and Game Mode is off', async ({ phone }) => {
  await phone.openScenario('fresh');
  await phone.tapButtons('Continue');
  await expect(phone.getText('No games yet')).toBeVisible();
  await expect(phone.getText('Game Mode Off')).toBeVisible();
});

test('acceptance 2 - added games keep their selection order after a restart', async ({
  phone,
  page,
}) => {
  await phone.openScenario('empty');
  await phone.tapButtons('Add Games');
  await phone.tapControl('checkbox', 'Rune Keep');
  await phone.tapControl('checkbox', 'Ember Strike');
  await phone.tapButtons('Save');
  await expectTilesAcrossRestart(page, ['Rune Keep', 'Ember Strike']);
});

test('acceptance 3 - a dragged order survives a removal and a restart', async ({ phone, page }) => {
  await phone.openScenario('unplayed');
  await phone.dragTo(
    phone.getControl('button', 'Rune Keep'),
    phone.getControl('button', 'Ember Strike'),
  );
  await phone.tapButtons('Menu for Ember Strike', 'Remove');
  await expectTilesAcrossRestart(page, ['Rune Keep', 'Nitro Coast']);
});

test('acceptance 3 - a tile can be dragged to another row', async ({ phone, page }) => {
  await phone.openScenario('library');
  await phone.dragTo(
    phone.getControl('button', 'Tile Drift'),
    phone.getControl('button', 'Nitro Coast'),
  );
  await expectTilesAcrossRestart(page, [
    'Ember Strike',
    'Tile Drift',
    'Nitro Coast',
    'Rune Keep',
    'Idle Orchard',
    'Star Haulers',
    'Pitch Kings',
  ]);
});

test('a long press that returns to its own tile does not launch the game', async ({ phone }) => {
  await phone.openScenario('unplayed');
  const tile = phone.getControl('button', 'Nitro Coast');
  await phone.dragTo(tile, tile);
  await phone.tapButtons('Menu for Nitro Coast');
  await expect(phone.getText('Not played yet')).toBeVisible();
});

test('a release just after the drag starts does not launch the game', async ({ phone }) => {
  await phone.openScenario('unplayed');
  await phone.getControl('button', 'Nitro Coast').click({ delay: SHORT_HOLD_MS });
  await phone.tapButtons('Menu for Nitro Coast');
  await expect(phone.getText('Not played yet')).toBeVisible();
});

test('a tile returns to its size when a scroll cancels the touch', async ({ phone, page }) => {
  await phone.openScenario('unplayed');
  const icon = phone.getControl('button', 'Nitro Coast').getByTestId('image');
  await icon.hover();
  const { x, y, width } = (await icon.boundingBox())!;
  const getIconWidth = async () => (await icon.boundingBox())!.width;
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + width / 2, y: y + width / 2 }],
  });
  await expect.poll(getIconWidth).toBeLessThan(width - 1);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await expect.poll(getIconWidth).toBeCloseTo(width);
});

test('the live session leaves room for its title in landscape', async ({ phone, page }) => {
  await page.setViewportSize(VIEWPORTS.landscape);
  await phone.openScenario('library');
  await phone.tapButtons('Play', 'Leave game');
  expect((await phone.getText('Playing now').boundingBox())!.width).toBeGreaterThan(120);
});

test('a reorder that cannot be saved shows the stored order', async ({ phone, page }) => {
  await phone.openScenario('unplayed');
  await phone.setFaults({ 'SET sortOrder': 'UNKNOWN' });
  await phone.dragTo(
    phone.getControl('button', 'Rune Keep'),
    phone.getControl('button', 'Ember Strike'),
  );
  await expect(phone.getText(/^Couldn’t save/)).toBeVisible();
  await expect
    .poll(() => getTileLabels(page))
    .toEqual(['Ember Strike', 'Nitro Coast', 'Rune Keep']);
});

test('scrolling reaches the end of a library of 200 games', async ({ phone, page }) => {
  await phone.openScenario('large');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(phone.getControl('button', 'Add Games')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(page.getByTestId('game-tile')).toHaveCount(200);
});

test('acceptance 4 - a tapped game opens under a bubble in an active session', async ({
  phone,
}) => {
  await phone.openScenario('unplayed');
  await phone.tapButtons('Nitro Coast');
  await expect(phone.getText(/^Nitro Coast \(simulated\)/)).toBeVisible();
  await expect(phone.getControl('button', 'Open game tools')).toBeVisible();
  await expect
    .poll(() => phone.runOnDevice(device => device.driver.execute('SELECT state FROM Session')))
    .toEqual([{ state: 'active' }]);
});

test.describe('without the overlay permission', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openScenario('unplayed');
    await phone.runOnDevice(device => device.setPermissions({ overlay: false }));
    await phone.tapButtons('Nitro Coast');
  });

  test('acceptance 5 - Launch without overlay opens the game with no bubble', async ({
    phone,
    page,
  }) => {
    await phone.tapButtons('Launch without overlay');
    await expect(page.getByTestId('simulated-game')).toBeVisible();
    await expect(phone.getControl('button', 'Open game tools')).toBeHidden();
  });

  test('the launch continues when the player returns from granting it', async ({ phone }) => {
    await phone.tapButtons('Grant');
    await phone.answerDialog('Allow');
    await expect(phone.getControl('button', 'Open game tools')).toBeVisible();
  });

  test('Back closes the prompt', async ({ phone, page }) => {
    await phone.getControl('button', 'Grant').hover();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('a pinned shortcut starts its game with Game Mode', async ({ phone }) => {
  await phone.openScenario('unplayed');
  await phone.tapButtons('Menu for Rune Keep', 'Add to home screen');
  await phone.answerDialog('Add');
  await phone.runOnDevice(device =>
    device.tapShortcut(device.durable.getState().pinnedPackages[0]),
  );
  await phone.tapButtons('Open game tools');
  await expect(phone.getControl('heading', 'Rune Keep')).toBeVisible();
});

test('a shortcut starts its game on a cold start', async ({ phone, page }) => {
  await page.goto('/?scenario=unplayed&shortcut=com.example.runekeep');
  await expect(phone.getText(/^Rune Keep \(simulated\)/)).toBeVisible({ timeout: 90_000 });
});

for (const [tabName, title] of [
  ['Games', 'My Games'],
  ['Capture', 'Capture'],
]) {
  test(`a second tap on the ${tabName} tab scrolls to the top`, async ({ phone, page }) => {
    await phone.openScenario('large');
    await phone.tapControl('tab', tabName);
    const heading = phone.getControl('heading', title);
    await heading.hover();
    await expect(async () => {
      await page.mouse.wheel(0, 600);
      await expect(heading).not.toBeInViewport({ timeout: 500 });
    }).toPass();
    await phone.tapControl('tab', tabName);
    await expect(heading).toBeInViewport();
  });
}

import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

function getFilePaths(phone: Phone) {
  return phone.runOnDevice(device => device.durable.getState().mediaFiles.map(file => file.path));
}

test.describe('acceptance 11 - a screenshot', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openScenario('empty');
    await phone.openFromTab('Capture', 'Screenshot');
    await phone.answerDialog('Start now');
  });

  test('has a thumbnail and a file', async ({ phone, page }) => {
    await expect(page.getByTestId('capture-thumbnail')).toHaveCount(1);
    expect(await getFilePaths(phone)).toEqual([expect.stringMatching(/^Pictures\/GameCaptures\//)]);
  });

  test('loses both on Delete', async ({ phone }) => {
    await phone.tapButtons(/^Menu for screenshot/, 'Delete', 'Delete screenshot');
    await expect(phone.getText('No captures yet')).toBeVisible();
    expect(await getFilePaths(phone)).toEqual([]);
  });
});

test('a recording from the panel appears in the gallery under its game', async ({ phone }) => {
  await phone.openScenario('unplayed');
  await phone.tapButtons('Rune Keep', 'Open game tools', 'Record');
  await phone.answerDialog('Start now');
  await phone.tapButtons('Open game tools', /^Stop/, 'Close panel', 'Leave game');
  await phone.tapControl('tab', 'Capture');
  await expect(phone.getControl('button', /^Open video of Rune Keep/)).toBeVisible();
});

test('a gallery of 5,000 captures loads thumbnails for about two screens', async ({
  phone,
  page,
}) => {
  await phone.openScenario('large');
  await phone.tapControl('tab', 'Capture');
  await page.getByTestId('capture-thumbnail').nth(8).waitFor();
  const calls = await phone.runOnDevice(device => device.recorder.serviceCalls);
  expect(calls.filter(call => call === 'mediaLibrary.loadThumbnail').length).toBeLessThanOrEqual(
    24,
  );
});

test('Clear all data with Also delete captures leaves no file', async ({ phone }) => {
  await phone.openScenario('library');
  await phone.openFromTab('Settings', 'Clear all data');
  await phone.tapControl('checkbox', 'Also delete captures');
  await phone.tapButtons('Clear everything', 'Continue');
  await expect(phone.getText('No games yet')).toBeVisible();
  expect(await getFilePaths(phone)).toEqual([]);
});

import { expect, test } from './support/test';

test.beforeEach(async ({ phone }) => {
  await phone.openScenario('library');
  await phone.openFromTab('Game Mode', /^DNS,/);
});

test('acceptance 10 - declined consent leaves Net Optimizer off', async ({ phone }) => {
  await phone.tapControl('switch', 'Net Optimizer');
  await phone.answerDialog('Cancel');
  await expect(phone.getText('VPN permission needed')).toBeVisible();
  await expect(phone.getControl('switch', 'Net Optimizer')).not.toBeChecked();
});

test.describe('the custom server form', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.tapButtons('Add custom server');
    await phone.getControl('textbox', 'Name').pressSequentially('Home router');
  });

  test('acceptance 9 - does not save 300.1.1.1', async ({ phone }) => {
    await phone.getControl('textbox', 'Primary address').fill('300.1.1.1');
    await phone.tapButtons('Save');
    await expect(phone.getText('Each number must be from 0 to 255.')).toBeVisible();
    await phone.tapButtons('Cancel');
    await expect(phone.page.getByRole('radio')).toHaveCount(4);
  });

  test('saves an address that was typed with commas', async ({ phone }) => {
    await phone.getControl('textbox', 'Primary address').pressSequentially(' 192,168,1,1 ');
    await phone.tapButtons('Save');
    await expect(phone.getControl('radio', 'Home router')).toContainText('192.168.1.1');
  });

  test('keeps typed text when Back is cancelled', async ({ phone, page }) => {
    await page.keyboard.press('Escape');
    await phone.tapButtons('Keep editing');
    await expect(phone.getControl('textbox', 'Name')).toHaveValue('Home router');
  });
});

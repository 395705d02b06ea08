import { expect, test } from '../support/fixtures';

test('a new install shows "No passes yet" with a "Browse passes" button', async ({ app }) => {
  await app.launch();

  await app.openTab('tickets');

  await expect(app.getText('No passes yet')).toBeVisible();
  await expect(app.getButton('Browse passes')).toBeEnabled();
});

import { openAccountRow } from '../support/accountSteps';
import { expect, expectAccessiblePage, test } from '../support/fixtures';
import { createBuyer } from '../support/ticketSteps';

test('an active pass refuses account deletion with an explanation', async ({ app }) => {
  await createBuyer(app);
  await app.buyPasses();

  await openAccountRow(app, 'deleteAccount.title');

  await expect(app.getText(/You have an active or upcoming pass.*from Mon 3 May/)).toBeVisible();
  await expect(app.sendRequest('DELETE', '/account')).rejects.toThrow('account_has_passes');
  await expectAccessiblePage(app.page);
});

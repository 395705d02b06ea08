import { completeSignIn } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { findLayerItem } from '../support/mapSteps';

test('a discount shows a guest the sign-in prompt, and its code after sign-in', async ({
  app,
  page,
}) => {
  const poi = await findLayerItem(app, '/pois', ({ kind }) => kind === 'discount');
  await app.launch(`/pois/${poi.id}`);
  await expect(app.getText('Sign in to see the code')).toBeVisible();

  await app.pressButton('Show discount');
  const [response] = await Promise.all([
    page.waitForResponse('**/discount', { timeout: 0 }),
    completeSignIn(app),
  ]);

  const { discountCode } = await response.json();
  await expect(app.getText(discountCode)).toBeVisible();
});

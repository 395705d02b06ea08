import { test } from '../support/screenshotFixtures';
import { createBuyer, openTickets } from '../support/ticketSteps';

test('the recovery screen @content', async ({ app, page, capture }) => {
  await createBuyer(app);
  await app.buyPasses({ quantity: 2 });
  // A booking without fields causes the render error, which React would log.
  await app.routeRequests(/^\/shuttles$/, (route) => route.fulfill({ json: { items: [{}] } }));
  await page.addInitScript(() => (console.error = () => {}));
  await openTickets(app);
  await page.getByRole('tab', { name: app.t('ticketList.segments.shuttles') }).click();
  await app.getText(app.t('recovery.items'), { exact: true }).waitFor();
  await capture('recovery-content');
});

import { test } from '../support/screenshotFixtures';
import { buyTickets, createBuyer, openCatalogue, openTickets } from '../support/ticketSteps';

const openPastSegment = (app) =>
  app.page.getByRole('tab', { name: app.t('ticketList.segments.past') }).click();

test('Tickets, signed out @content', async ({ app, capture }) => {
  await openTickets(app);
  await capture('tickets-signed-out');
  await openPastSegment(app);
  await capture('tickets-past-empty');
});

test('Tickets with passes @content', async ({ app, capture }) => {
  await createBuyer(app);
  await app.buyPasses({ quantity: 2 });
  await buyTickets(app, { startDate: '2027-05-02', quantity: 2 });
  await app.buyPasses({ area: 'east', startDate: '2027-05-15' });
  await openTickets(app);
  await app.getButton(app.t('ticketList.show.pass')).waitFor();
  await capture('tickets-content');
  await app.goOffline();
  await openTickets(app);
  await capture('tickets-offline');
});

test('Tickets with past items @content', async ({ app, server, capture }) => {
  await createBuyer(app);
  await app.buyPasses({ quantity: 2 });
  const { tickets } = await buyTickets(app);
  await app.sendRequest('POST', `/tickets/${tickets[0].id}/use`);
  const { passes } = await app.buyPasses({ area: 'east', startDate: '2027-05-03' });
  await app.sendRequest('POST', `/passes/${passes[0].id}/refund`);
  await server.setClock('2027-05-08T09:41:00+09:00');
  await app.buyPasses({ area: 'east', modes: ['bus'], startDate: '2027-05-08' });
  await buyTickets(app, { startDate: '2027-05-08', quantity: 4 });
  await openTickets(app);
  await app.getButton(app.t('ticketList.show.ticket')).waitFor();
  await capture('tickets-attraction');
  await openPastSegment(app);
  await capture('tickets-past');
});

test('Tickets without stored passes', async ({ app, capture }) => {
  await app.createSession();
  await app.stallRequests(/^\/passes$/);
  await openTickets(app);
  await capture('tickets-loading');
  await app.failRequests(/^\/passes$/);
  await openTickets(app);
  await capture('tickets-error');
  await app.page.unrouteAll();
  await app.pressButton(app.t('common.retry'));
  await app.getText(app.t('ticketList.empty.passes.title')).waitFor();
  await capture('tickets-empty');
});

test('Tickets with an expired session', async ({ app, capture }) => {
  await createBuyer(app);
  await app.buyPasses();
  await openTickets(app);
  await app.getButton(app.t('ticketList.show.pass')).waitFor();
  await app.sendRequest('DELETE', '/auth/session');
  await openTickets(app);
  await capture('tickets-session-expired');
});

test('Pass Catalogue @content', async ({ app, capture }) => {
  await openCatalogue(app);
  await app.getText(app.t('passCatalogue.footnote')).waitFor();
  await capture('pass-catalogue-content');
  await app.goOffline();
  await openCatalogue(app);
  await app.page.getByRole('radio', { name: app.t('passVariants.train') }).click();
  await capture('pass-catalogue-offline');
});

test('Pass Catalogue without products', async ({ app, capture }) => {
  await app.stallRequests(/^\/catalogue$/);
  await openCatalogue(app);
  await capture('pass-catalogue-loading');
  await app.failRequests(/^\/catalogue$/);
  await openCatalogue(app);
  await capture('pass-catalogue-error');
  await app.routeRequests(/^\/catalogue$/, (route) =>
    route.fulfill({ json: { products: [], areas: [] } }),
  );
  await app.pressButton(app.t('common.retry'));
  await capture('pass-catalogue-empty');
});

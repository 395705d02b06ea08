import { START_TIME } from '../../test/startTime';

/** Arranges a signed-in visitor with a saved card. */
export async function createBuyer(app) {
  await app.createSession();
  await app.saveTestCard();
}

export async function openTickets(app) {
  await app.launch();
  await app.openTab('tickets');
}

export async function openCatalogue(app) {
  await openTickets(app);
  await app.pressButton(app.t('ticketList.buyPass'));
}

/** @param {'east' | 'wide'} area */
export async function choosePass(app, area) {
  const { products } = await app.sendRequest('GET', '/catalogue');
  await app.pressButton(products.find((product) => product.area === area).name[app.language]);
}

export async function openCheckout(app, area = 'wide') {
  await openCatalogue(app);
  await choosePass(app, area);
}

export function getPayButton(app) {
  return app.getButton(new RegExp(`^${app.t('checkout.pay', { amount: '¥[\\d,]+' })}$`));
}

export function getCardForm(app) {
  return app.page.frameLocator('iframe').locator('form');
}

/** Enters the test card in the open gateway form. */
export async function submitCardForm(app) {
  const form = getCardForm(app);
  await form.getByLabel('Card number').fill('4242 4242 4242 4242');
  await form.getByLabel('Expiry (MM/YY)').fill('08/29');
  await form.getByLabel('CVC').fill('123');
  await form.getByRole('button').click();
}

export function getQrCode(app) {
  return app.page.getByRole('img', { name: app.t('ticketDisplay.qrCode') });
}

/** Returns the horizontal position of the band's stripes, as a CSS transform. */
export function readBandTransform(app) {
  return app.page.getByTestId('band-stripes').evaluate((stripes) => stripes.style.transform);
}

export async function findAquarium(app) {
  const { items } = await app.sendRequest('GET', '/pois');
  return items.find(({ kind, category }) => kind === 'ticket' && category === 'aquarium');
}

/** Buys aquarium tickets through the API with the saved card, and returns the OrderResult. */
export async function buyTickets(app, { startDate = START_TIME.slice(0, 10), quantity = 1 } = {}) {
  const { id: poiId, ticketPriceJpy } = await findAquarium(app);
  const expectedTotalJpy = ticketPriceJpy * quantity;
  return app.sendRequest('POST', '/orders', { poiId, startDate, quantity, expectedTotalJpy });
}

/** Launches the app on Ticket Display, with the first item of an OrderResult. */
export async function openOrder(app, { passes, tickets }) {
  await app.launch(`/passes/${[...passes, ...tickets][0].id}`);
  await app.getButton(app.t('ticketDisplay.details')).waitFor();
}

/** Goes offline on the open screen, and waits for its banner. */
export async function loseConnection(app) {
  await app.goOffline();
  await app.getText(app.t('offline.title')).waitFor();
}

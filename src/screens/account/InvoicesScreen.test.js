import { screen } from '@testing-library/react-native';

import { issuePaidOrder } from '../../../dev/fakeBackend/issuance';
import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import {
  createSignedInFixture,
  renderApp,
  restartApp,
  setAirplaneMode,
} from '../../../test/renderApp';
import { pressButton, pressTab } from '../../../test/userActions';

async function createFixtureWithInvoice() {
  const fixture = await createSignedInFixture();
  issuePaidOrder(fixture.backend.state, fixture.user, { quantity: 2 });
  return fixture;
}

async function openInvoices() {
  await pressTab('Account');
  await pressButton('Invoices');
}

async function sharePdfOffline(fixture) {
  await renderApp(fixture);
  await setAirplaneMode(fixture, true);
  await restartApp(fixture);
  await openInvoices();
  await pressButton(/Izu Wide Pass/);
  await pressButton('Share PDF');
}

test('an invoice is listed with its item, amount and date', async () => {
  await renderApp(await createFixtureWithInvoice());

  await openInvoices();

  expect(
    screen.getByRole('button', { name: 'Izu Wide Pass × 2, ¥8,600, 1 May · No. 2027-000001' }),
  ).toBeOnTheScreen();
});

test('a first sync that fails shows an error, not an empty list', async () => {
  const fixture = await createFixtureWithInvoice();
  fixture.backend.overrideRoute('GET /invoices', () => createErrorResponse(500, 'internal_error'));
  await renderApp(fixture);

  await openInvoices();

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a PDF that was never opened is shared offline', async () => {
  const fixture = await createFixtureWithInvoice();

  await sharePdfOffline(fixture);

  expect(fixture.device.invoiceFiles.sharePdf).toHaveBeenCalledWith('Kinme-2027-000001.pdf');
});

test('a PDF that could not be downloaded says so offline', async () => {
  const fixture = await createFixtureWithInvoice();
  fixture.backend.overrideRoute('GET /invoices/{id}/pdf', () =>
    createErrorResponse(500, 'internal_error'),
  );

  await sharePdfOffline(fixture);

  expect(screen.getByText(/This PDF isn't on your phone yet/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { products } from '../../../dev/fakeBackend/catalogue';
import { pois } from '../../../dev/fakeBackend/pois';
import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import { completeSignIn } from '../../../test/accountActions';
import {
  createFixture,
  createSignedInFixture,
  renderApp,
  setAirplaneMode,
} from '../../../test/renderApp';
import {
  createBuyerFixture,
  createHolderFixture,
  delayNextResponse,
  pressPay,
  renderCheckout,
} from '../../../test/ticketActions';
import { advanceTime, pressButton, pressControl, pressTab } from '../../../test/userActions';

const getPayButton = () => screen.getByRole('button', { name: /^Pay ¥/ });
const findWideProduct = ({ state }) => state.products.find(({ id }) => id === products.wide.id);

describe('before paying', () => {
  test('a guest reaches Pay through Sign In and Payment Profile', async () => {
    const fixture = await renderCheckout(createFixture(), /^Izu East Pass/);
    expect(screen.getByText('Back to your Izu East Pass')).toBeOnTheScreen();

    await completeSignIn(fixture);
    await pressButton('Add card');
    await pressButton('Save card');

    expect(screen.getByRole('button', { name: 'Pay ¥3,700' })).toBeEnabled();
  });

  test.each([
    ['Sign In', createFixture, 'Sign in to pay'],
    ['Payment Profile', createSignedInFixture, 'Add a card to pay'],
  ])('backing out of %s stays on Checkout', async (_screenName, createStartFixture, expected) => {
    await renderCheckout(await createStartFixture());

    await pressButton('Back');

    expect(screen.getByRole('button', { name: expected })).toBeEnabled();
  });

  test('backing out of Payment Profile after deleting the card stays on Checkout', async () => {
    await renderCheckout(await createBuyerFixture());
    await pressButton('Change card');
    await pressButton('Delete card');
    await pressButton('Delete this card');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Add a card to pay' })).toBeEnabled();
  });

  test('the quantity changes the total and its tax', async () => {
    await renderCheckout(await createBuyerFixture());

    await pressButton('Increase Travellers');

    expect(getPayButton()).toHaveAccessibleName('Pay ¥8,600');
    expect(screen.getByText('¥781')).toBeOnTheScreen();
  });

  test('a later start date shows the refund deadline', async () => {
    await renderCheckout(await createBuyerFixture());

    await pressControl('radio', 'Sat 15 May');

    expect(screen.getByText(/Refundable until Fri 14 May, 23:59 Japan time/)).toBeOnTheScreen();
  });

  test('late in the day, the suggestion moves the start to tomorrow', async () => {
    jest.setSystemTime(Date.parse('2027-05-01T18:00:00+09:00'));
    await renderCheckout(await createBuyerFixture());

    await pressButton(/^Start tomorrow instead/);

    expect(screen.getByRole('radio', { name: 'Tomorrow' })).toBeChecked();
  });

  test('an overlapping pass is named, and Pay stays enabled', async () => {
    await renderCheckout(await createHolderFixture({ product: products.east }));

    expect(screen.getByText('Your Izu East Pass covers 1 May – 2 May.')).toBeOnTheScreen();
    expect(getPayButton()).toBeEnabled();
  });

  test('replacing an expired card enables Pay', async () => {
    await renderCheckout(await createBuyerFixture({ expMonth: 4, expYear: 2027 }));
    expect(getPayButton()).toBeDisabled();

    await pressButton('Your card has expired. Replace it to pay.');
    await pressButton('Replace card');
    await pressButton('Save card');

    expect(getPayButton()).toBeEnabled();
  });

  test('a card that failed to load can be loaded again', async () => {
    const fixture = await createBuyerFixture();
    fixture.backend.overrideRoute('GET /payment-profile', () =>
      createErrorResponse(500, 'internal_error'),
    );
    await renderCheckout(fixture);
    fixture.backend.restoreRoute('GET /payment-profile');

    await pressButton(/^Your card didn't load/);

    expect(getPayButton()).toBeEnabled();
  });

  test('offline, Pay is disabled and says why', async () => {
    const fixture = await renderCheckout(await createBuyerFixture());

    await setAirplaneMode(fixture, true);

    expect(screen.getByText("You're offline · Connect to pay")).toBeOnTheScreen();
    expect(getPayButton()).toBeDisabled();
  });
});

describe('paying', () => {
  test('three taps from the Tickets tab buy a pass and show it', async () => {
    await renderApp(await createBuyerFixture());
    await pressTab('Tickets');

    await pressButton('Browse passes');
    await pressButton(/^Izu Wide Pass/);
    await pressButton('Pay ¥4,300');
    await advanceTime(2_500);

    expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
    expect(screen.getByText('¥4,300 was charged to your card')).toBeOnTheScreen();
  });

  test('the button shows progress until the server answers', async () => {
    const fixture = await renderCheckout(await createBuyerFixture());
    delayNextResponse(fixture, 'POST /orders');

    await pressPay();

    expect(screen.getByRole('button', { name: 'Processing payment…' })).toBeDisabled();
  });

  test('leaving Purchase Success returns to where the purchase began', async () => {
    await renderCheckout(await createBuyerFixture());
    await pressPay();

    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Active now' })).toBeOnTheScreen();
  });

  test('a changed price is refused, and the new total is shown', async () => {
    const { backend } = await renderCheckout(await createBuyerFixture());
    findWideProduct(backend).priceJpy = 4500;

    await pressPay();

    expect(screen.getByText(/^The price has changed/)).toBeOnTheScreen();
    expect(getPayButton()).toHaveAccessibleName('Pay ¥4,500');
    expect(backend.state.charges).toEqual([]);
  });

  test('a pass withdrawn from sale says that nothing was charged', async () => {
    const { backend } = await renderCheckout(await createBuyerFixture());
    findWideProduct(backend).active = false;

    await pressPay();

    expect(screen.getByText('No longer on sale')).toBeOnTheScreen();
    expect(screen.getByText(/^Nothing was charged/)).toBeOnTheScreen();
  });

  test('a decline that was read in Checkout is not repeated on the Tickets tab', async () => {
    const { backend } = await renderCheckout(await createBuyerFixture());
    backend.state.paymentOutcome = 'decline';
    await pressPay();

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('No passes yet')).toBeOnTheScreen();
    expect(screen.queryByText(/declined/)).toBeNull();
  });
});

describe('attraction tickets', () => {
  async function renderTicketCheckout() {
    const fixture = await createBuyerFixture();
    await renderApp(fixture, { url: `kinme://pois/${pois.ticket.id}` });
    await pressButton(/^Buy ticket/);
    return fixture;
  }

  test('closed days cannot be chosen', async () => {
    await renderTicketCheckout();

    expect(screen.getByRole('radio', { name: 'Tue 4 May' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Thu 6 May' })).toBeDisabled();
  });

  test('today cannot be chosen after closing time', async () => {
    jest.setSystemTime(Date.parse('2027-05-03T16:30:00+09:00'));

    await renderTicketCheckout();

    expect(screen.getByRole('radio', { name: 'Today' })).toBeDisabled();
  });

  test('closing time blocks Pay on a form that is already open', async () => {
    jest.setSystemTime(Date.parse('2027-05-03T16:29:30+09:00'));
    await renderTicketCheckout();

    await advanceTime(40_000);

    expect(screen.getByText(/^The venue has closed for today/)).toBeOnTheScreen();
    expect(getPayButton()).toBeDisabled();
  });

  test('tickets are bought for the chosen date', async () => {
    const { backend } = await renderTicketCheckout();
    await pressControl('radio', 'Tomorrow');
    await pressButton('Increase Tickets');

    await pressButton('Pay ¥4,800');

    expect(screen.getByText('Tomorrow · 2 tickets')).toBeOnTheScreen();
    expect(backend.state.charges).toMatchObject([{ amountJpy: 4800 }]);
  });
});

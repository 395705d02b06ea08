import { screen } from '@testing-library/react-native';

import { issuePaidOrder } from '../../../dev/fakeBackend/issuance';
import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import { signIn } from '../../../test/accountActions';
import {
  createFixture,
  createSignedInFixture,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { advanceTime, enterText, pressButton, pressTab } from '../../../test/userActions';
import { CODE_LIFETIME_MS } from '../../config/accountLimits';

const EMAIL = 'traveller@example.com';

async function submitEmail(email, fixture = createFixture()) {
  await renderApp(fixture);
  await pressTab('Account');
  await pressButton(/^Sign in/);
  await enterText('Email address', email);
  await pressButton('Send code');
  return fixture;
}

async function createExpiredSessionWithPass() {
  const fixture = await createSignedInFixture();
  issuePaidOrder(fixture.backend.state, fixture.user);
  await renderApp(fixture);
  fixture.backend.state.userIdByToken = {};
  await restartApp(fixture);
  return fixture;
}

test('an invalid address is refused beside the field', async () => {
  await submitEmail('traveller');

  expect(screen.getByText('Enter an address like name@example.com')).toBeOnTheScreen();
});

test('a failure to send the mail is shown', async () => {
  const fixture = createFixture();
  fixture.backend.overrideRoute('POST /auth/code', () =>
    createErrorResponse(503, 'mail_unavailable'),
  );

  await submitEmail(EMAIL, fixture);

  expect(screen.getByText(/We couldn't send the email/)).toBeOnTheScreen();
});

test('a code pasted as ４８１ ２０７ is accepted', async () => {
  const { backend } = await submitEmail(EMAIL);
  backend.state.mailedCodeByEmail[EMAIL] = '481207';

  await enterText('6-digit code', '４８１ ２０７');

  expect(screen.getByText("What's your name?")).toBeOnTheScreen();
});

test('a wrong code is refused', async () => {
  await submitEmail(EMAIL);

  await enterText('6-digit code', '000000');

  expect(screen.getByText(/That code is wrong/)).toBeOnTheScreen();
});

test('a new code cannot be sent within 60 s', async () => {
  await submitEmail(EMAIL);

  await advanceTime(58_000);

  expect(screen.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();
});

test('a new code can be sent after 60 s', async () => {
  const { backend } = await submitEmail(EMAIL);
  await advanceTime(61_000);

  await pressButton('Send a new code');

  expect(backend.listRequests('POST /auth/code')).toHaveLength(2);
});

test('a rate limit says when it ends, rounded up to the minute', async () => {
  const fixture = createFixture();
  fixture.backend.overrideRoute('POST /auth/code', () =>
    createErrorResponse(429, 'rate_limited', { retryAt: '2027-05-02T10:14:20+09:00' }),
  );

  await submitEmail(EMAIL, fixture);

  expect(screen.getByText(/Try again from 2 May, 10:15 Japan time/)).toBeOnTheScreen();
});

test('a code that was requested before a restart can be entered', async () => {
  const fixture = await submitEmail(EMAIL);
  await restartApp(fixture);
  await pressTab('Account');
  await pressButton(/^Sign in/);

  await enterText('6-digit code', fixture.backend.state.mailedCodeByEmail[EMAIL]);

  expect(screen.getByText("What's your name?")).toBeOnTheScreen();
});

test('the same address gets a new code once the first has expired', async () => {
  const { backend } = await submitEmail(EMAIL);
  await pressButton('Back');
  jest.setSystemTime(Date.now() + CODE_LIFETIME_MS);
  await pressButton(/^Sign in/);

  await pressButton('Send code');

  expect(backend.listRequests('POST /auth/code')).toHaveLength(2);
});

test('the session survives a restart', async () => {
  const fixture = await renderApp();
  await signIn(fixture);

  await restartApp(fixture);

  await pressTab('Account');
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('an expired session asks for a new sign-in', async () => {
  await createExpiredSessionWithPass();

  await pressTab('Account');

  expect(screen.getByText('Your session has ended. Your passes still work.')).toBeOnTheScreen();
});

test("another user's sign-in removes an expired session's purchases before any sync", async () => {
  const fixture = await createExpiredSessionWithPass();
  fixture.backend.overrideRoute('GET /passes', () => createErrorResponse(500, 'internal_error'));

  await signIn(fixture, 'other@example.com');

  expect([...fixture.device.storage.values.values()].join()).not.toContain(fixture.user.id);
});

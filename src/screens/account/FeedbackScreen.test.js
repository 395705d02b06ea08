import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, pressControl, pressTab } from '../../../test/userActions';

const MESSAGE = 'Please add the ferry to Hatsushima.';

async function writeMessage(message) {
  const fixture = await renderApp();
  await pressTab('Account');
  await pressButton('Contact and feedback');
  await enterText('Message', message);
  return fixture;
}

test('a guest sends a category, a message and a reply address', async () => {
  const { backend } = await writeMessage(MESSAGE);
  await pressControl('radio', 'Idea');
  await enterText('Reply address (optional)', 'guest@example.com');

  await pressButton('Send message');

  expect(backend.listRequests('POST /feedback')[0].body).toEqual({
    category: 'idea',
    message: MESSAGE,
    replyEmail: 'guest@example.com',
  });
});

test('a message under 10 characters is refused', async () => {
  await writeMessage('Too short');

  await pressButton('Send message');

  expect(screen.getByText('Write at least 10 characters')).toBeOnTheScreen();
});

test('a failed send keeps the message', async () => {
  const { backend } = await writeMessage(MESSAGE);
  backend.overrideRoute('POST /feedback', () => createErrorResponse(500, 'internal_error'));

  await pressButton('Send message');

  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

test('leaving with an unsent message asks first', async () => {
  await writeMessage(MESSAGE);

  await pressButton('Back');

  expect(screen.getByText('Discard your message?')).toBeOnTheScreen();
});

test('leaving after a send asks nothing', async () => {
  await writeMessage(MESSAGE);
  await pressButton('Send message');

  await pressButton('Done');

  expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen();
});

import { fireEvent, render, screen } from '@testing-library/react-native';

import { CardFormView } from './CardFormView';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const RETURN_URL = 'https://api.kinme.example/payment-profile/return';

function renderCardFormView() {
  const handlers = { onReturn: jest.fn(), onError: jest.fn() };
  render(
    <CardFormView
      label="Card form"
      formUrl="https://gateway.example/form"
      returnUrl={RETURN_URL}
      {...handlers}
    />,
  );
  return { webView: screen.getByLabelText('Card form'), ...handlers };
}

test.each(['shouldStartLoadWithRequest', 'navigationStateChange'])(
  'a %s event for returnUrl ends the form',
  (eventName) => {
    const { webView, onReturn } = renderCardFormView();

    fireEvent(webView, eventName, { url: `${RETURN_URL}?result=1` });

    expect(onReturn).toHaveBeenCalledTimes(1);
  },
);

test("the bank's authentication page loads although its query names returnUrl", () => {
  const { webView } = renderCardFormView();
  const url = `https://bank.example/3ds?next=${RETURN_URL}`;

  expect(fireEvent(webView, 'shouldStartLoadWithRequest', { url })).toBe(true);
});

test.each([
  [422, 0],
  [503, 1],
])('HTTP status %i reports %i load errors', (statusCode, expected) => {
  const { webView, onError } = renderCardFormView();

  fireEvent(webView, 'httpError', { nativeEvent: { statusCode } });

  expect(onError).toHaveBeenCalledTimes(expected);
});

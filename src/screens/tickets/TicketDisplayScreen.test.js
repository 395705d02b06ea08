import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { renderApp, setAppState } from '../../../test/renderApp';
import { renderTicketDisplay } from '../../../test/ticketActions';
import { advanceTime, pressButton } from '../../../test/userActions';

const RESTORED_SETTINGS = { isFullBrightness: false, isKeptAwake: false, isCaptureBlocked: false };

const queryQrCode = () => screen.queryByRole('img', { name: 'QR code' });

test('staff read the status, count, product and last day in Japanese', async () => {
  await renderTicketDisplay({ quantity: 2 });

  expect(screen.getByText('有効 Active')).toBeOnTheScreen();
  expect(screen.getByText('2名')).toBeOnTheScreen();
  expect(screen.getByText('伊豆ワイドパス · 電車・バス')).toBeOnTheScreen();
  expect(screen.getByText('5月2日（日）まで')).toBeOnTheScreen();
});

test('an upcoming pass keeps its QR code and band, and names its first day', async () => {
  await renderTicketDisplay({ startDate: '2027-05-15' });

  expect(screen.getByText('5月15日（土）から')).toBeOnTheScreen();
  expect(queryQrCode()).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('an expired pass has no QR code and no band', async () => {
  await renderTicketDisplay({ startDate: '2027-04-10' });

  expect(screen.getByText('期限切れ Expired')).toBeOnTheScreen();
  expect(queryQrCode()).toBeNull();
  expect(screen.queryByRole('timer')).toBeNull();
});

test("the next button shows the next pass's own QR code", async () => {
  const { items } = await renderTicketDisplay({ quantity: 3 });

  await pressButton('Next traveller');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(queryQrCode().findByType(QRCode).props.value).toBe(items[1].qrPayload);
});

test('a swipe selects the pass that it reaches', async () => {
  await renderTicketDisplay({ quantity: 3 });
  const contentOffset = { x: 2 * Dimensions.get('window').width };

  fireEvent.scroll(screen.getByTestId('item-pager'), { nativeEvent: { contentOffset } });
  await advanceTime();

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('an active pass brightens the display, keeps it awake and blocks capture', async () => {
  const { device } = await renderTicketDisplay();

  expect(device.display.settings).toEqual({
    isFullBrightness: true,
    isKeptAwake: true,
    isCaptureBlocked: true,
  });
});

test('an upcoming pass only blocks capture', async () => {
  const { device } = await renderTicketDisplay({ startDate: '2027-05-15' });

  expect(device.display.settings).toEqual({ ...RESTORED_SETTINGS, isCaptureBlocked: true });
});

test.each([
  ['leaving the screen', () => pressButton('Back')],
  ['moving to the background', () => setAppState('background')],
])('%s restores the display', async (_action, hidePass) => {
  const { device } = await renderTicketDisplay();

  await hidePass();

  expect(device.display.settings).toEqual(RESTORED_SETTINGS);
});

test('a link to a pass that this phone does not hold says so', async () => {
  await renderApp(undefined, { url: 'kinme://passes/unknown' });

  expect(screen.getByText("This pass isn't here")).toBeOnTheScreen();
});

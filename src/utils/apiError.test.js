import { ApiError, getErrorMessage } from './apiError';
import { createI18n } from '../i18n/createI18n';

const { t } = createI18n('ja');

test('a known code is translated', () => {
  expect(getErrorMessage(new ApiError({ code: 'pickup_outside_zone', reason: 'outside' }), t)).toBe(
    '乗車地が運行エリア外です',
  );
});

test("an unknown code shows the server's reason", () => {
  expect(
    getErrorMessage(new ApiError({ code: 'future_code', reason: 'a new rule applies' }), t),
  ).toBe('a new rule applies');
});

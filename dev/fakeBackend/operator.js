import { createResponse } from './responses';

export const operatorResource = {
  createState: () => ({
    operator: {
      seller: {
        name: { en: 'Sample Seller Ltd.', ja: 'サンプル株式会社' },
        registrationNumber: 'T0000000000000',
        address: { en: 'Shimoda, Shizuoka', ja: '静岡県下田市' },
        phone: '0558-00-0000',
        email: 'support@kinme.example',
      },
      terms: { en: 'A pass is valid for two days.', ja: 'パスの有効期間は2日間です。' },
      privacyNotice: { en: 'We store your email address.', ja: 'メールアドレスを保存します。' },
      commerceNotice: { en: 'Prices include tax.', ja: '価格は税込です。' },
      dataCredits: [{ en: 'Stops: MLIT', ja: '停留所: 国土交通省' }],
    },
  }),

  routes: {
    'GET /operator': ({ state }) => createResponse(state.operator),
  },
};

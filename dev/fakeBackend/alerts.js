import { createResponse } from './responses';

export const alerts = {
  feed: {
    id: 'izu:road-works',
    source: 'feed',
    title: { en: 'Road works near Cape Irozaki', ja: '石廊崎付近で道路工事' },
    description: {
      en: 'Buses may run up to 10 minutes late.',
      ja: 'バスに最大10分の遅れが出る場合があります。',
    },
    url: 'https://bus.example/road-works',
    activePeriods: [],
  },
  /** Active on 2027-05-15 only. */
  operator: {
    id: '00000000-0000-4000-8000-000000000301',
    source: 'operator',
    title: { en: 'Black Ship Festival road closures', ja: '黒船祭に伴う交通規制' },
    description: {
      en: 'Central Shimoda is closed to traffic.',
      ja: '下田市中心部は車両通行止めになります。',
    },
    activePeriods: [{ start: '2027-05-15T00:00:00+09:00', end: '2027-05-16T00:00:00+09:00' }],
  },
};

export const alertsResource = {
  createState: () => ({ alerts: structuredClone(Object.values(alerts)) }),

  routes: {
    'GET /alerts': ({ state }) => createResponse({ items: state.alerts }),
  },
};

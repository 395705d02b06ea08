import { createErrorResponse, createResponse } from './responses';
import { stops } from './stops';
import { getTokyoDate } from '../../src/utils/tokyoTime';

export const DISCOUNT_CODE = 'KINME-CRUISE';

function createWeeklyHours(weekdays, opens, closes) {
  return weekdays.map((weekday) => ({ weekday, opens, closes }));
}

/** One point of interest of each kind. */
export const pois = {
  info: {
    id: '00000000-0000-4000-8000-000000000101',
    kind: 'info',
    name: { en: 'Jogasaki Coast', ja: '城ヶ崎海岸' },
    category: 'coast',
    locality: { en: 'Ito', ja: '伊東' },
    lat: 34.8903,
    lng: 139.1393,
    description: {
      en: 'Lava cliffs with a lighthouse and a suspension bridge.',
      ja: '灯台と吊り橋がある溶岩の断崖。',
    },
    photos: [],
    hours: { en: 'Best in daylight', ja: '日中がおすすめ' },
    weeklyHours: [],
    closedDates: [],
  },
  /** Closed on Tuesdays and on 2027-05-06. */
  ticket: {
    id: '00000000-0000-4000-8000-000000000102',
    kind: 'ticket',
    name: { en: 'Shimoda Aquarium', ja: '下田海中水族館' },
    category: 'aquarium',
    locality: { en: 'Shimoda', ja: '下田' },
    lat: 34.6652,
    lng: 138.9461,
    description: {
      en: 'A floating aquarium moored in a natural cove.',
      ja: '自然の入り江に浮かぶ水族館。',
    },
    photos: ['00000000-0000-4000-8000-000000000201', '00000000-0000-4000-8000-000000000202'],
    hours: { en: '9:30 – 16:30, last entry 15:30', ja: '9:30〜16:30（最終入館15:30）' },
    weeklyHours: createWeeklyHours([0, 1, 3, 4, 5, 6], '09:30', '16:30'),
    closedDates: ['2027-05-06'],
    ticketPriceJpy: 2400,
    nearestStop: { stop: stops.aquarium, walkMin: 2 },
  },
  discount: {
    id: '00000000-0000-4000-8000-000000000103',
    kind: 'discount',
    name: { en: 'Dogashima Cave Cruise', ja: '堂ヶ島洞くつめぐり' },
    category: 'coast',
    locality: { en: 'Nishiizu', ja: '西伊豆' },
    lat: 34.7822,
    lng: 138.7672,
    description: {
      en: 'A short boat trip into a sea cave lit from above.',
      ja: '天窓から光が差す海の洞くつをめぐる遊覧船。',
    },
    photos: ['00000000-0000-4000-8000-000000000203'],
    hours: { en: '10:00 – 16:00', ja: '10:00〜16:00' },
    weeklyHours: createWeeklyHours([0, 1, 2, 3, 4, 5, 6], '10:00', '16:00'),
    closedDates: [],
    discountText: { en: '10% off the cruise', ja: '乗船料10%引き' },
    discountValidUntil: '2027-05-31',
  },
};

export const poisResource = {
  createState: () => ({ pois: structuredClone(Object.values(pois)) }),

  routes: {
    'GET /pois': ({ state }) => createResponse({ items: state.pois }),

    'GET /pois/{id}': ({ state, pathParams }) => {
      const poi = state.pois.find(({ id }) => id === pathParams.id);
      return poi ? createResponse(poi) : createErrorResponse(404, 'not_found');
    },

    'GET /pois/{id}/discount': ({ state, pathParams, nowMs }) => {
      const poi = state.pois.find(({ id, kind }) => id === pathParams.id && kind === 'discount');
      if (!poi || poi.discountValidUntil < getTokyoDate(nowMs)) {
        return createErrorResponse(404, 'not_found');
      }
      const { discountText, discountValidUntil } = poi;
      return createResponse({ discountCode: DISCOUNT_CODE, discountText, discountValidUntil });
    },
  },
};

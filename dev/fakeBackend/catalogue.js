import { createResponse } from './responses';

const areaNames = {
  east: { en: 'Izu East', ja: '伊豆イースト' },
  wide: { en: 'Izu Wide', ja: '伊豆ワイド' },
};

function createArea(id, description, west) {
  const ring = [
    [west, 34.58],
    [139.18, 34.58],
    [139.18, 35.17],
    [west, 35.17],
    [west, 34.58],
  ];
  return {
    id,
    name: areaNames[id],
    description,
    polygon: { type: 'Polygon', coordinates: [ring] },
  };
}

function createProduct(serialNumber, area, modes, priceJpy) {
  return {
    id: `00000000-0000-4000-8000-00000000000${serialNumber}`,
    code: [area, ...modes].join('-'),
    name: { en: `${areaNames[area].en} Pass`, ja: `${areaNames[area].ja}パス` },
    area,
    modes,
    validityDays: 2,
    priceJpy,
    active: true,
  };
}

export const products = {
  east: createProduct(1, 'east', ['train', 'bus'], 3700),
  wide: createProduct(2, 'wide', ['train', 'bus'], 4300),
  eastBus: createProduct(3, 'east', ['bus'], 2200),
  wideBus: createProduct(4, 'wide', ['bus'], 3200),
  eastTrain: createProduct(5, 'east', ['train'], 2800),
  wideTrain: createProduct(6, 'wide', ['train'], 3300),
};

export const catalogueResource = {
  createState: () => ({
    products: Object.values(products).map((product) => ({ ...product })),
    areas: [
      createArea(
        'east',
        { en: 'East coast, from Atami to Shimoda', ja: '熱海から下田までの東海岸' },
        138.92,
      ),
      createArea(
        'wide',
        { en: 'The whole peninsula, coast to coast', ja: '伊豆半島の全域' },
        138.72,
      ),
    ],
  }),

  routes: {
    'GET /catalogue': ({ state }) =>
      createResponse({ products: state.products, areas: state.areas }),
  },
};

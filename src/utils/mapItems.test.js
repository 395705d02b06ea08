import { listSuggestedItems } from './mapItems';
import { REGION_BOUNDS } from '../config/region';

function createItem(poiCategory, lat = 34.8) {
  return { poiCategory, lat, lng: 138.9 };
}

test('suggestions repeat a category only after every other', () => {
  const items = ['beach', 'beach', 'temple'].map((category) => createItem(category));

  const suggestions = listSuggestedItems(items, REGION_BOUNDS);

  expect(suggestions.map((item) => item.poiCategory)).toEqual(['beach', 'temple', 'beach']);
});

test('suggestions leave out places beyond the bounds', () => {
  expect(listSuggestedItems([createItem('beach', 36)], REGION_BOUNDS)).toEqual([]);
});

import { createFixture, renderApp } from './renderApp';
import { pressTab } from './userActions';

export async function openMap(fixture = createFixture()) {
  await renderApp(fixture);
  await pressTab('Map');
  return fixture;
}

export function openPoiDetail(poi, fixture = createFixture()) {
  return renderApp(fixture, { url: `kinme://pois/${poi.id}` });
}

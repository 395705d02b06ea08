export async function openMap(app) {
  await app.launch();
  await app.openTab('map');
}

/** Returns the first item of a map layer, such as `/pois`, that satisfies `predicate`. */
export async function findLayerItem(app, layerPath, predicate) {
  const { items } = await app.sendRequest('GET', layerPath);
  return items.find(predicate);
}

export function findPoi(app, englishName) {
  return findLayerItem(app, '/pois', ({ name }) => name.en === englishName);
}

export function findStop(app, japaneseName) {
  return findLayerItem(app, '/stops', ({ name }) => name.ja === japaneseName);
}

/** Finds the marker of a single item; `kindKey` is the translation key of what the item is. */
export function getMarker(app, { name }, kindKey) {
  return app.getButton(`${name[app.language]}, ${app.t(kindKey)}`, { exact: true });
}

/** Puts the visitor about 450 m west of `position`, and centres the open map there. */
export async function locateNear(app, { lat, lng }) {
  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation({ latitude: lat, longitude: lng - 0.005 });
  await app.pressButton(app.t('map.locate'));
}

const TIME_RANGE = /^\d+:\d\d – \d+:\d\d/;

/** @param {'origin' | 'destination'} field */
export async function openPlaceSearch(app, field) {
  await app.pressButton(new RegExp(`^${app.t(`plan.${field}`)},`));
}

export async function enterSearchText(app, text) {
  await app.page.getByRole('searchbox').fill(text);
}

/** Types `query` on Place Search and selects its best match. */
export async function selectPlace(app, query) {
  const { name } = await app.findPlace(query);
  await enterSearchText(app, query);
  await app.getButton(`${name[app.language]}, `).first().click();
}

/** Fills both fields of the Plan tab. */
export async function enterJourney(app, originQuery, destinationQuery) {
  await openPlaceSearch(app, 'origin');
  await selectPlace(app, originQuery);
  await openPlaceSearch(app, 'destination');
  await selectPlace(app, destinationQuery);
}

/** Goes from the Plan tab to Route Results. */
export async function planTrip(app, originQuery, destinationQuery) {
  await enterJourney(app, originQuery, destinationQuery);
  await app.pressButton(app.t('plan.findRoutes'));
}

/** Finds the cards on Route Results, or only those that show `text`. */
export function getItineraryCards(app, text) {
  return app.getButton(TIME_RANGE).filter({ hasText: text });
}

/** Opens the first itinerary on Route Results, or the first whose card shows `text`. */
export async function openItinerary(app, text) {
  await getItineraryCards(app, text).first().click();
}

/** Route Detail scrolls to its later legs only once its sheet is expanded. */
export async function expandRouteDetail(app) {
  const handle = await app.getButton(app.t('routeDetail.expand')).elementHandle();
  // A click on a moving sheet makes Playwright scroll the sheet's container.
  await handle.waitForElementState('stable');
  await handle.click();
  await handle.waitForElementState('stable');
}

/** Grants the location permission. The default position is a short walk from Izu-Kogen. */
export async function shareLocation(app, { lat, lng } = { lat: 34.879, lng: 139.1065 }) {
  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation({ latitude: lat, longitude: lng });
}

/** Launches with an active pass, and enters a journey from the visitor's location. */
export async function enterJourneyWithPass(app, destinationQuery) {
  await app.createSession();
  await app.saveTestCard();
  await app.buyPasses();
  await shareLocation(app);
  await app.launch();
  await openPlaceSearch(app, 'destination');
  await selectPlace(app, destinationQuery);
}

/** Stars the best match of each query, from the next launch on. */
export async function storeFavourites(app, queries) {
  const favouritePlaces = await Promise.all(queries.map((query) => app.findPlace(query)));
  await app.page.addInitScript(
    (state) => localStorage.setItem('kinme.places', JSON.stringify({ state, version: 1 })),
    { favouritePlaces },
  );
}

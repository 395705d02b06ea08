import { fireEvent, screen } from '@testing-library/react-native';

import { createFixture, createSignedInFixture, renderApp } from './renderApp';
import { advanceTime, pressButton } from './userActions';
import { issuePaidOrder } from '../dev/fakeBackend/issuance';

const TIME_RANGE = /^\d+:\d\d – \d+:\d\d/;

/** @param {import('../dev/fakeBackend/issuance').Sale[]} sales The passes that the user holds */
export async function createFixtureWithPasses(...sales) {
  const fixture = await createSignedInFixture();
  sales.forEach((sale) => issuePaidOrder(fixture.backend.state, fixture.user, sale));
  return fixture;
}

/** Returns a fixture whose every search finds `items`, and no last way back. */
export function createFixtureWithItineraries(...items) {
  const fixture = createFixture();
  fixture.backend.state.itineraryList = { items };
  return fixture;
}

/** Replaces the text on Place Search. */
export async function enterSearchText(text) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
  await advanceTime();
}

/** Types `name` on Place Search and selects that suggestion. */
export async function selectPlace(name) {
  await enterSearchText(name);
  await pressButton(new RegExp(`^${name},`));
}

export async function enterJourney() {
  await pressButton(/^From,/);
  await selectPlace('Izu-Kogen');
  await pressButton(/^To,/);
  await selectPlace('Shimoda Aquarium');
}

/** Starts the app and searches from Izu-Kogen to Shimoda Aquarium. */
export async function openRouteResults(fixture = createFixture()) {
  await renderApp(fixture);
  await enterJourney();
  await pressButton('Find routes');
  return fixture;
}

/** Starts the app, searches, and opens the first itinerary. */
export async function openRouteDetail(fixture = createFixture()) {
  await openRouteResults(fixture);
  await pressButton(new RegExp(`^${listResultTimes()[0]}`));
  return fixture;
}

/** Returns the times on each card of Route Results, like `9:57 – 10:57`. */
export function listResultTimes() {
  return screen.getAllByText(TIME_RANGE).map(({ children }) => children.join(''));
}

import { selectPlace } from './planSteps';

const SERVICE_TIME = '2027-05-01T11:05:00+09:00';

/** Books a ride from the station to the aquarium through the API. */
export async function createBooking(app, fields) {
  const toPoint = ({ lat, lng, name }) => ({
    lat,
    lng,
    label: name[app.language],
    labelJa: name.ja,
  });
  return app.sendRequest('POST', '/shuttles', {
    pickup: toPoint(await app.findPlace('Izukyu-Shimoda')),
    dropoff: toPoint(await app.findPlace('Shimoda Aquarium')),
    passengers: 2,
    requestedTime: SERVICE_TIME,
    ...fields,
  });
}

export async function openShuttleList(app) {
  await app.launch();
  await app.openTab('tickets');
  await app.page.getByRole('tab', { name: app.t('modes.shuttle') }).click();
}

export async function openShuttleForm(app) {
  await openShuttleList(app);
  await app.pressButton(app.t('shuttle.book'));
}

/** @param {'pickup' | 'dropoff'} field */
export async function chooseShuttlePlace(app, field, query) {
  await app.pressButton(new RegExp(`^${app.t(`shuttle.${field}`)},`));
  await selectPlace(app, query);
}

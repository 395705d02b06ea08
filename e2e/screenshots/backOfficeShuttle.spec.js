import { expect } from '@playwright/test';

import { test } from '../support/backOfficeScreenshotFixtures';

const STATION = { lat: 34.6794, lng: 138.9446, label: 'Izukyu-Shimoda', labelJa: '伊豆急下田' };
const AQUARIUM = {
  lat: 34.666,
  lng: 138.946,
  label: 'Shimoda Aquarium',
  labelJa: '下田海中水族館',
};
const TEMPLE = { lat: 34.6716, lng: 138.9424, label: 'Ryosenji Temple', labelJa: '了仙寺' };

async function bookRide(app, time, pickup, dropoff, passengers) {
  const request = { pickup, dropoff, passengers, requestedTime: `2027-05-01T${time}:00+09:00` };
  const { id } = await app.sendRequest('POST', '/shuttles', request);
  const getStatus = async () => (await app.sendRequest('GET', `/shuttles/${id}`)).status;
  await expect.poll(getStatus).toBe('confirmed');
}

test.beforeEach(async ({ app, office }) => {
  await app.createSession();
  await bookRide(app, '10:05', STATION, AQUARIUM, 4);
  await bookRide(app, '13:30', AQUARIUM, TEMPLE, 2);
  await office.signIn();
});

test('rides @content', async ({ office, capture, page }) => {
  await office.openPage('/schedule');
  await office.pressButton('schedule.markPickedUp');
  await capture('schedule-content');

  await page.emulateMedia({ media: 'print' });
  await capture('schedule-print', { isLaptopOnly: true });
  await page.emulateMedia({ media: 'screen' });

  await office.followLink('schedule.cancel');
  await capture('cancellation-content');
});

test('vehicles and the zone @content', async ({ office, capture }) => {
  await office.openPage('/vehicles');
  await capture('vehicles-content');

  await office.openFirstRow();
  await capture('vehicle-content');

  await office.openPage('/zone');
  await capture('zone-content');

  await office.getField('serviceHours', 'closes').fill('12:00');
  await office.pressButton('form.save');
  await capture('zone-conflict');
});

import {
  BackOfficeDriver,
  createOutlineFile,
  createTextFile,
  PHOTO_PATH,
} from '../support/BackOfficeDriver';
import { test as flowTest, expect } from '../support/fixtures';

const EAST_COAST = [
  [138.9, 34.6],
  [139.2, 34.6],
  [139.2, 35.2],
  [139.0, 35.2],
];

const test = flowTest.extend({
  async office({ app }, provide) {
    const office = new BackOfficeDriver(app);
    await office.signIn();
    await provide(office);
  },
});

test.use({ serverEnvironment: { DEV_SEED: 'false' } });

async function submitForm(office, buttonKey = 'form.save') {
  await office.pressButton(buttonKey);
  await expect(office.page.getByRole('status')).toBeVisible();
}

async function createPass(office) {
  await office.openPage('/areas/east');
  await office.getField('polygon').setInputFiles(createOutlineFile(EAST_COAST));
  await submitForm(office);

  await office.openPage('/products/new');
  await office.fillInputs('name', { ja: '東海岸パス', en: 'East Coast Pass' });
  await office.getField('code').fill('east-coast');
  await office.page.getByRole('radio', { name: 'East Izu' }).check();
  await office.getField('priceJpy').fill('３，８００');
  await submitForm(office);
}

async function createPoiWithPhoto(office) {
  await office.openPage('/pois/new');
  await office.fillInputs('name', { ja: '爪木埼灯台', en: 'Tsumeki Lighthouse' });
  await office.getField('category').selectOption('Coast');
  await office.fillInputs('position', { lat: '34.659', lng: '138.987' });
  await submitForm(office);

  await office.getField('photo').setInputFiles(PHOTO_PATH);
  await office.pressButton('photos.upload');
  await expect(office.page.getByRole('status')).toHaveText('Photo added.');
}

async function createStation(office) {
  await office.openPage('/stations/new');
  await office.page.getByRole('radio', { name: 'Bike share A' }).check();
  await office.fillInputs('name', { ja: '伊東港', en: 'Ito Harbour Bikes' });
  await office.fillInputs('position', { lat: '34.972', lng: '139.106' });
  await office.getField('websiteUrl').fill('https://bike.example/ito-harbour');
  await submitForm(office);
}

test('the app shows a pass, a sight and a station that an admin adds to an empty database', async ({
  app,
  office,
  page,
}) => {
  await createPass(office);
  await createPoiWithPhoto(office);
  await createStation(office);

  await app.launch();
  await app.openTab('tickets');
  await app.pressButton('Browse passes');
  await expect(app.getButton(/East Coast Pass.*¥3,800/)).toBeVisible();

  await app.goBack();
  await app.openTab('map');
  await app.pressButton('Show as a list');
  await page.getByRole('checkbox', { name: 'Stops' }).click();
  await expect(app.getButton('Ito Harbour Bikes')).toBeVisible();

  const poiRow = app.getButton('Tsumeki Lighthouse');
  await expect(poiRow.locator('img[src*="/photos/"]')).not.toHaveJSProperty('naturalWidth', 0);
});

test('leaving a form with unsaved text asks first', async ({ office, page }) => {
  await office.openPage('/vehicles/new');
  await office.getField('vehicleLabel').pressSequentially('Shuttle 3');
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await office.followLink('common.back');

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('stations import from a CSV file after a preview', async ({ office, page }) => {
    const file = createTextFile(
      'ports.csv',
      'name,lat,lng,url\n港,34.97,139.1,https://bike.example/',
    );
    await office.openPage('/stations/import');
    await page.getByRole('radio', { name: 'Bike share B' }).check();
    await office.getField('csv').setInputFiles(file);

    await office.pressButton('import.check');
    await submitForm(office, 'import.confirm');

    await expect(page.getByRole('row', { name: '港 Bike share B' })).toBeVisible();
  });

  test('a station is deleted after a confirmation', async ({ office, page }) => {
    await createStation(office);
    await office.openFirstRow();

    await office.pressButton('confirm.delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByRole('heading', { name: 'No stations yet' })).toBeVisible();
  });
});

import { createOutlineFile, createTextFile, PHOTO_PATH } from '../support/BackOfficeDriver';
import { test } from '../support/backOfficeScreenshotFixtures';

const POI_HEADER = 'name_ja,name_en,category,lat,lng,ticket_price,memo';

test.beforeEach(({ office }) => office.signIn());

test('passes @content', async ({ office, capture }) => {
  await office.openPage('/products');
  await capture('products-content');

  await office.openFirstRow();
  await capture('product-content');

  await office.pressButton('confirm.delete');
  await capture('product-deletion');

  await office.pressButton('common.back');
  await office.getField('priceJpy').fill('3.700');
  await office.pressButton('form.save');
  await capture('product-invalid');
});

test('pass areas @content', async ({ office, capture }) => {
  await office.openPage('/areas');
  await capture('areas-content');

  await office.followLink('common.edit');
  await capture('area-content');

  const outline = createOutlineFile([
    [138.9, 34.65],
    [139.02, 34.66],
    [139.1, 34.83],
    [138.98, 34.83],
  ]);
  await office.getField('polygon').setInputFiles(outline);
  await office.pressButton('areaMap.preview');
  await capture('area-preview');
});

test('sights @content', async ({ office, capture }) => {
  await office.openPage('/pois');
  await capture('pois-content');

  await office.openPage('/pois?query=Nagoya');
  await capture('pois-no-match');

  await office.openPage('/pois?query=Shimoda+History');
  await office.openFirstRow();
  await capture('poi-content');

  await office.followLink('pois.photosTab');
  await office.getField('photo').setInputFiles(PHOTO_PATH);
  await office.pressButton('photos.upload');
  await capture('photos-content');
});

test('rental stations @content', async ({ office, capture }) => {
  await office.openPage('/stations');
  await capture('stations-content');

  await office.openFirstRow();
  await capture('station-content');

  await office.openPage('/partners/bike_a');
  await capture('partner-content');
});

test('CSV import @content', async ({ office, capture }) => {
  async function checkRows(rows) {
    const file = createTextFile('sights.csv', [POI_HEADER, ...rows].join('\n'));
    await office.getField('csv').setInputFiles(file);
    await office.pressButton('import.check');
  }

  await office.openPage('/stations/import');
  await capture('import-empty');

  await office.openPage('/pois/import');
  await checkRows([
    '鍋田浜,Nabeta Beach,beach,138.9366,34.6664,,',
    ',,harbour,34.6745,138.9502,free,',
  ]);
  await capture('import-invalid');

  await checkRows([
    '鍋田浜,Nabeta Beach,beach,34.6664,138.9366,,',
    '下田開国博物館,Shimoda History Museum,museum,34.6733,138.9412,"1,300",',
    '玉泉寺,Gyokusenji Temple,temple,34.67584,138.96245,,',
  ]);
  await capture('import-preview');
});

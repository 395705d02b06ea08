import { test } from '../support/backOfficeScreenshotFixtures';

const FEEDBACK_MESSAGES = [
  { category: 'idea', message: '帰りの最終バスを通知してもらえると助かります。' },
  {
    category: 'question',
    message: 'Does the Wide Pass cover the bus to Dogashima?\nWe are two adults and two children.',
    replyEmail: 'traveller@example.com',
  },
];

test('feedback, the seller and timetables @content', async ({ app, office, capture }) => {
  for (const message of FEEDBACK_MESSAGES) await app.sendRequest('POST', '/feedback', message);
  await office.signIn();

  for (const section of ['feedback', 'seller', 'feeds']) {
    await office.openPage(`/${section}`);
    await capture(`${section}-content`);
  }
});

test('notices and the audit log @content', async ({ office, capture }) => {
  await office.signIn();
  await office.openPage('/notices/new');
  await office.fillInputs('title', {
    ja: '黒船祭に伴う交通規制',
    en: 'Black Ship Festival detours',
  });
  await office.getField('startDate').fill('2027-05-14');
  await office.getField('endDate').fill('2027-05-16');
  await capture('notice-content');

  await office.pressButton('form.save');
  await capture('notices-content');

  await office.openPage('/products');
  await office.openFirstRow();
  await office.getField('priceJpy').fill('３，９００');
  await office.pressButton('form.save');
  await office.openPage('/audit');
  await capture('audit-content');
});

test('a timetable whose calendar has ended', async ({ office, capture, server }) => {
  await server.setClock('2060-01-01T09:00:00+09:00');
  await office.signIn();

  await office.openPage('/feeds');

  await capture('feeds-warning');
});

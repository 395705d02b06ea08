import { randomUUID } from 'node:crypto';

import { createI18n } from '../../src/i18n/createI18n';
import { START_TIME } from '../../test/startTime';

export const VISITOR_EMAIL = 'traveller@example.com';
const VISITOR_NAMES = { en: 'Sample Traveller', ja: 'サンプル利用者' };

/** Drives the browser preview, and arranges a test's starting state through the API. */
export class AppDriver {
  /**
   * @param {import('@playwright/test').Page} page
   * @param {Awaited<ReturnType<typeof import('./devServer').startDevServer>>} server
   * @param {'en' | 'ja'} language
   */
  constructor(page, server, language) {
    this.page = page;
    this.server = server;
    this.language = language;
    this.t = createI18n(language).t;
    this.session = null;
  }

  /** Launches the app. A path such as `/pois/ID` acts as a kinme:// link. */
  async launch(linkPath = '/') {
    await this.page.goto(linkPath);
  }

  /** Signs in through the API, so that the next launch starts signed in. */
  async createSession() {
    const { server, language } = this;
    await server.sendRequest('POST', '/auth/code', { body: { email: VISITOR_EMAIL, language } });
    const code = await server.readMailedCode(VISITOR_EMAIL);
    const { token } = await server.sendRequest('POST', '/auth/verify', {
      body: { email: VISITOR_EMAIL, code },
    });
    const user = await server.sendRequest('PATCH', '/account', {
      token,
      body: { displayName: VISITOR_NAMES[language], language },
    });
    this.session = { token, user };

    await this.page.addInitScript((session) => {
      if (window !== window.top || localStorage.getItem('kinme.session')) return;
      localStorage.setItem('kinme.token', session.token);
      localStorage.setItem(
        'kinme.session',
        JSON.stringify({ state: { user: session.user }, version: 1 }),
      );
    }, this.session);
  }

  /** Calls the API as the signed-in visitor. */
  sendRequest(method, pathname, body) {
    const headers = { 'Idempotency-Key': randomUUID() };
    return this.server.sendRequest(method, pathname, { token: this.session?.token, headers, body });
  }

  saveTestCard() {
    return this.sendRequest('POST', '/dev/payment/card');
  }

  /** Buys passes through the API with the saved card, and returns the OrderResult. */
  async buyPasses({
    area = 'wide',
    modes = ['bus', 'train'],
    startDate = START_TIME.slice(0, 10),
    quantity = 1,
  } = {}) {
    const { products } = await this.sendRequest('GET', '/catalogue');
    const product = products.find(
      (candidate) =>
        candidate.area === area && String(candidate.modes.toSorted()) === String(modes.toSorted()),
    );
    return this.sendRequest('POST', '/orders', {
      productId: product.id,
      startDate,
      quantity,
      expectedTotalJpy: product.priceJpy * quantity,
    });
  }

  /** Returns the best match of a place search. */
  async findPlace(query) {
    const { items } = await this.sendRequest('GET', `/places?query=${encodeURIComponent(query)}`);
    return items[0];
  }

  /** A string `name` matches a part of the accessible name, unless `options.exact`. */
  getButton(name, options) {
    return this.page.getByRole('button', { name, ...options });
  }

  getField(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Finds visible text on the focused screen; screens beneath it stay in the page. */
  getText(text, options) {
    return this.page
      .getByText(text, options)
      .and(this.page.locator(':not([aria-hidden="true"] *):visible'));
  }

  async pressButton(name, options) {
    await this.getButton(name, options).click();
  }

  /** @param {'plan' | 'map' | 'tickets' | 'account'} tab */
  async openTab(tab) {
    await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`), exact: true }).click();
  }

  async goBack() {
    await this.pressButton(this.t('common.back'), { exact: true });
  }

  /** Makes the API unreachable, also after a new launch, as airplane mode does. */
  async goOffline() {
    await this.page.route(`${this.server.url}/**`, (route) => route.abort());
    await this.page.evaluate(() => window.dispatchEvent(new Event('offline')));
  }

  /** Leaves the requests whose path matches `pathPattern` unanswered. */
  stallRequests(pathPattern) {
    return this.routeRequests(pathPattern, () => {});
  }

  /** Answers the requests whose path matches `pathPattern` with a server error. */
  failRequests(pathPattern) {
    const json = { code: 'internal_error', reason: 'injected failure' };
    return this.routeRequests(pathPattern, (route) => route.fulfill({ status: 500, json }));
  }

  /** @param {RegExp} pathPattern */
  routeRequests(pathPattern, handler) {
    return this.page.route(
      (url) => url.origin === this.server.url && pathPattern.test(url.pathname),
      handler,
    );
  }
}

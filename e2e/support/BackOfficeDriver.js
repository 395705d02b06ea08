import fs from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { SERVER_DIRECTORY } from './devServer';

export const LAPTOP_VIEWPORT = { width: 1280, height: 860 };
export const PHOTO_PATH = path.join(SERVER_DIRECTORY, 'dev/seed/illustrations/coast.jpg');

const ADMIN_EMAIL = 'admin@example.com';
const MESSAGES_DIRECTORY = path.join(SERVER_DIRECTORY, 'internal/backoffice/i18n');

/** Returns an upload for `setInputFiles`. */
export function createTextFile(name, text) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

/** Returns a GeoJSON upload. Each vertex is [longitude, latitude]. */
export function createOutlineFile(vertices) {
  const polygon = { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] };
  return createTextFile('outline.geojson', JSON.stringify(polygon));
}

function readMessages(language) {
  const directory = path.join(MESSAGES_DIRECTORY, language);
  const readFile = (name) => JSON.parse(fs.readFileSync(path.join(directory, name), 'utf8'));
  return Object.assign({}, ...fs.readdirSync(directory).map(readFile));
}

/** Drives the pages under /admin. Controls are named by their message keys. */
export class BackOfficeDriver {
  /** @param {import('./AppDriver').AppDriver} app */
  constructor({ page, server, language }) {
    this.page = page;
    this.server = server;
    this.messages = readMessages(language);
  }

  async openPage(pagePath = '') {
    await this.page.goto(`${this.server.url}/admin${pagePath}`);
  }

  /** Submits the first sign-in step, and returns the mailed code. */
  async requestCode() {
    await this.openPage();
    await this.getField('email').fill(ADMIN_EMAIL);
    await this.pressButton('signIn.sendCode');
    await expect(() => this.server.readMailedCode(ADMIN_EMAIL)).toPass();
    return this.server.readMailedCode(ADMIN_EMAIL);
  }

  async submitCode(code) {
    await this.page.getByLabel(this.messages['signIn.code']).fill(code);
    await this.pressButton('signIn.submit');
  }

  async signIn() {
    await this.submitCode(await this.requestCode());
    await this.page.waitForURL('**/admin');
  }

  /** Finds a field's control. `inputKey` selects one of several, such as 'ja' or 'lat'. */
  getField(fieldKey, inputKey) {
    const name = this.messages[`field.${fieldKey}.label`];
    if (!inputKey) return this.page.getByLabel(name, { exact: true });
    const group = this.page.getByRole('group', { name, exact: true });
    return group.getByLabel(this.messages[`input.${inputKey}`], { exact: true });
  }

  /** Fills a field that has several inputs, such as `{ ja, en }`. */
  async fillInputs(fieldKey, textByInputKey) {
    for (const [inputKey, text] of Object.entries(textByInputKey)) {
      await this.getField(fieldKey, inputKey).fill(text);
    }
  }

  async pressButton(messageKey) {
    const name = this.messages[messageKey];
    await this.page.getByRole('button', { name, exact: true }).first().click();
  }

  async followLink(messageKey) {
    const name = this.messages[messageKey];
    await this.page.getByRole('main').getByRole('link', { name }).first().click();
  }

  async openFirstRow() {
    await this.page.getByRole('rowheader').getByRole('link').first().click();
  }
}

const path = require('node:path');
const { expect } = require('@playwright/test');
const { PREVIEW_EXPORT_DIRECTORY } = require('../../dev/scripts/paths');

// Nothing listens here: the files are served by interception, which also works while offline.
const PREVIEW_ORIGIN = 'http://localhost:8089';
const SIGNATURE_POINT_COUNT = 48;

function servePreviewFile(route) {
  const { pathname } = new URL(route.request().url());
  const fileName = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
  return route.fulfill({ path: path.join(PREVIEW_EXPORT_DIRECTORY, fileName) });
}

/** One phone running the preview: a browser context with its own storage and signal. */
class Phone {
  static async open({ browser, server, scale = 1 }) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: scale,
      locale: 'en-AU',
      // Not the fleet's zone, so that any use of the phone's own zone shows up.
      timezoneId: 'America/Los_Angeles',
      permissions: ['local-network-access'],
    });
    await context.route(`${PREVIEW_ORIGIN}/**`, servePreviewFile);
    await context.addInitScript(
      (apiUrl) => Object.assign(globalThis, { HAULBOOK_API_URL: apiUrl }),
      server.url,
    );
    await context.clock.install({ time: await server.getTime() });
    const phone = new Phone(context, await context.newPage(), server.url);
    await phone.page.goto(PREVIEW_ORIGIN);
    return phone;
  }

  constructor(context, page, apiUrl) {
    this.apiUrl = apiUrl;
    this.context = context;
    this.page = page;
    this.tapCount = 0;
    this.pageErrors = [];
    page.on('pageerror', (error) => this.pageErrors.push(error.stack));
  }

  /** Finds visible text. Screens lower in the stack stay in the document, hidden. */
  getText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'))
      .first();
  }

  /** A string name must match in full; pass a RegExp for a row that holds several texts. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  async tap(name, role = 'button') {
    this.tapCount += 1;
    await this.getControl(name, role).click();
  }

  openTab(name) {
    return this.tap(new RegExp(`^${name}`), 'tab');
  }

  async choose(groupName, optionName) {
    this.tapCount += 1;
    await this.getControl(groupName, 'radiogroup')
      .getByRole('radio', { name: optionName, exact: true })
      .click();
  }

  fill(label, text) {
    return this.getControl(label, 'textbox').fill(text);
  }

  /** Sets the DateField or TimeField that buttonName opens, to YYYY-MM-DD or HH:mm. */
  async pick(buttonName, value) {
    await this.tap(buttonName);
    await this.page.getByLabel('Picker value').fill(value);
    await this.tap('Done');
  }

  async submitSignIn({ email, password }) {
    await this.fill('E-mail', email);
    await this.fill('Password', password);
    await this.tap('Sign in');
  }

  async signIn(login) {
    await this.submitSignIn(login);
    await expect(this.getControl('More', 'tab')).toBeVisible();
  }

  async signOut() {
    await this.openTab('More');
    await this.tap('Sign out');
    await this.tap('Sign out');
    await expect(this.getControl('Sign in')).toBeVisible();
  }

  async drawSignature() {
    const pad = this.page.getByTestId('signature-pad').filter({ visible: true });
    await pad.hover();
    const { x, y, width, height } = await pad.boundingBox();
    for (let index = 0; index <= SIGNATURE_POINT_COUNT; index += 1) {
      const progress = index / SIGNATURE_POINT_COUNT;
      const angle = progress * 9 * Math.PI;
      const amplitude = height * 0.3 * (1 - 0.7 * progress);
      await this.page.mouse.move(
        x + width * (0.12 + 0.7 * progress) + 13 * Math.sin(angle),
        y + height * 0.55 + amplitude * Math.cos(angle),
      );
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  /** Returns the local notifications that have been delivered, oldest first. */
  listNotifications() {
    return this.page.evaluate(() =>
      JSON.parse(globalThis.localStorage.getItem('delivered-notifications') ?? '[]'),
    );
  }

  goOffline() {
    return this.context.setOffline(true);
  }

  goOnline() {
    return this.context.setOffline(false);
  }

  /** Kills the app and opens it again: memory is lost and storage is kept. */
  restart() {
    return this.page.reload();
  }

  /** Runs an action that shares a PDF, and returns the page that holds its document. */
  async openDocument(action) {
    const [documentPage] = await Promise.all([this.context.waitForEvent('page'), action()]);
    await documentPage.waitForLoadState();
    return documentPage;
  }
}

module.exports = { Phone };

const { expect, test: baseTest } = require('@playwright/test');
const { Phone } = require('./phone');
const { START_TIME, startServer } = require('./server');

const test = baseTest.extend({
  /** An instant at which to seed the demo fleet; by default the database starts empty. */
  demoFleetTime: [null, { option: true, scope: 'worker' }],

  workerServer: [
    async ({ demoFleetTime }, use, { parallelIndex }) => {
      const server = await startServer({ workerIndex: parallelIndex, demoFleetTime });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  async server({ workerServer, demoFleetTime }, use) {
    await workerServer.setTime(demoFleetTime ?? START_TIME);
    await use(workerServer);
  },

  /** openPhone(login?, options?) opens the app, signed in when a login is given. */
  async openPhone({ browser, server }, use) {
    const phones = [];
    await use(async (login, options) => {
      const phone = await Phone.open({ browser, server, ...options });
      phones.push(phone);
      if (login) await phone.signIn(login);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.context.close()));
    expect(phones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  },

  /** advanceTime(durationMs) moves the server and every open phone forward together. */
  async advanceTime({ browser, server }, use) {
    await use(async (durationMs) => {
      // A request answered between the two jumps would look like a wrong phone clock, so they wait.
      let releaseRequests;
      const release = new Promise((resolve) => {
        releaseRequests = resolve;
      });
      const holdRequest = (route) => release.then(() => route.fallback());
      for (const context of browser.contexts()) {
        await context.route(`${server.url}/**`, holdRequest);
        await context.clock.fastForward(durationMs);
      }
      await server.setTime((await server.getTime()) + durationMs);
      releaseRequests();
    });
  },
});

module.exports = { expect, test };

const SERVER_ERROR_RESPONSE = {
  status: 500,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'internal_error', detail: 'injected by the screen review' },
};

/** Runs action while the phone's API reads go to handleRead. */
async function interceptReads(phone, handleRead, action) {
  const isApiUrl = (url) => url.origin === phone.apiUrl;
  const handleRequest = (route) =>
    route.request().method() === 'GET' ? handleRead(route) : route.fallback();
  await phone.page.route(isApiUrl, handleRequest);
  await action();
  await phone.page.unroute(isApiUrl, handleRequest);
}

/** Reconnecting makes the app refetch every query that is on screen. */
async function reconnectPhone(phone) {
  await phone.goOffline();
  await phone.goOnline();
}

/** Opens a screen and calls onState for 'loading', 'error' and 'offline'. It ends loaded. */
async function visitRequestStates(phone, { openScreen, waitUntilLoaded, onState }) {
  let releaseReads;
  const readsReleased = new Promise((resolve) => {
    releaseReads = resolve;
  });
  const failWhenReleased = (route) =>
    readsReleased.then(() => route.fulfill(SERVER_ERROR_RESPONSE));

  await interceptReads(phone, failWhenReleased, async () => {
    await openScreen();
    await onState('loading');
    releaseReads();
    await onState('error');
  });
  await reconnectPhone(phone);
  await waitUntilLoaded();

  await interceptReads(
    phone,
    (route) => route.abort(),
    async () => {
      await Promise.all([phone.page.waitForEvent('requestfailed'), reconnectPhone(phone)]);
      await onState('offline');
    },
  );
  await Promise.all([phone.page.waitForEvent('requestfinished'), reconnectPhone(phone)]);
}

module.exports = { visitRequestStates };

const LONG_NAME_SUFFIX =
  ' Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad';
const NAME_FIELD_PATTERN = /^(name|title|team)$|(Name|Title)$/;
const API_PATTERN = '**/api/v1/**';

function isSessionRequest(request) {
  return request.url().endsWith('/api/v1/me');
}

function lengthenName(key, value) {
  const isName = typeof value === 'string' && NAME_FIELD_PATTERN.test(key);
  return isName ? value + LONG_NAME_SUFFIX : value;
}

async function fulfillWithLongNames(route) {
  // `route.fetch` reaches the server even while the browser context is offline.
  const frame = route.request().frame();
  if (!(await frame.evaluate(() => navigator.onLine))) {
    await route.abort('internetdisconnected');
    return;
  }
  const response = await route.fetch();
  const isJson = response.headers()['content-type']?.includes('/json');
  const json = isJson
    ? JSON.parse(await response.text(), lengthenName)
    : undefined;
  await route.fulfill({response, json});
}

function fulfillWithError(route) {
  return route.fulfill({
    status: 500,
    contentType: 'application/problem+json',
    json: {status: 500, code: 'internal_error'},
  });
}

/** Makes the API behave as `state` requires: no answer while `loading`, a 500 for `error`. */
async function simulateNetwork(page, {state, hasLongNames}) {
  if (hasLongNames) {
    await page.route(API_PATTERN, fulfillWithLongNames);
    // A time zone's `name` is an identifier.
    await page.route('**/time-zones', route => route.continue());
  }
  if (state === 'loading' || state === 'error') {
    await page.route(API_PATTERN, async route => {
      if (isSessionRequest(route.request())) {
        await route.fallback();
      } else if (state === 'error') {
        await fulfillWithError(route);
      }
    });
  }
}

/** Returns a function that resolves once `page` has had no request in flight for a moment. */
function trackRequests(page, {ignorePending}) {
  const QUIET_PERIOD_MS = 350;
  const MAX_WAIT_MS = 10_000;
  const pendingRequests = new Set();
  let lastActivityAt = 0;

  function recordEnd(request) {
    pendingRequests.delete(request);
    lastActivityAt = Date.now();
  }
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', recordEnd);
  page.on('requestfailed', recordEnd);

  return async function waitUntilIdle() {
    const deadline = Date.now() + MAX_WAIT_MS;
    let isIdle = false;
    while (!isIdle && Date.now() < deadline) {
      const periodStart = Date.now();
      await page.waitForTimeout(QUIET_PERIOD_MS);
      await page.evaluate(() => new Promise(requestIdleCallback));
      isIdle =
        lastActivityAt < periodStart &&
        (ignorePending || pendingRequests.size === 0);
    }
  };
}

module.exports = {simulateNetwork, trackRequests};

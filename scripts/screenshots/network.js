const LONG_NAME_SUFFIX =
  ' Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad';
const NAME_FIELD_PATTERN = /^(name|title|team)$|(Name|Title)$/;
const API_PATTERN = '**/api/v1/**';

function isDataRequest(request) {
  return !request.url().endsWith('/api/v1/me');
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

function isWrite(request) {
  return request.method() !== 'GET';
}

// A held request gets no answer. The others that are affected get a 500.
const FAULTS_BY_STATE = {
  loading: {isAffected: isDataRequest, isHeld: true},
  error: {isAffected: isDataRequest},
  saving: {isAffected: isWrite, isHeld: true},
  saveError: {isAffected: isWrite},
};

function isHoldingRequests(state) {
  return FAULTS_BY_STATE[state]?.isHeld ?? false;
}

/** Makes the API behave as `state` requires, and returns a function that ends that. */
async function simulateNetwork(page, {state, hasLongNames}) {
  if (hasLongNames) {
    await page.route(API_PATTERN, fulfillWithLongNames);
    // A time zone's `name` is an identifier.
    await page.route('**/time-zones', route => route.continue());
  }
  const heldRoutes = [];
  const fault = FAULTS_BY_STATE[state];
  if (fault) {
    await page.route(API_PATTERN, async route => {
      if (!fault.isAffected(route.request())) {
        await route.fallback();
      } else if (fault.isHeld) {
        heldRoutes.push(route);
      } else {
        await fulfillWithError(route);
      }
    });
  }

  return async function restoreNetwork() {
    // Removing the handler alone would let a held write reach the server.
    await Promise.all(heldRoutes.map(route => route.abort()));
    await page.unrouteAll({behavior: 'ignoreErrors'});
  };
}

module.exports = {isHoldingRequests, simulateNetwork};

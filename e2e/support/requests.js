const QUIET_PERIOD_MS = 350;
const MAX_WAIT_MS = 10_000;

/** Follows the requests of `page`. `reset` forgets those in flight. */
function trackRequests(page) {
  const pendingRequests = new Set();
  let lastActivityAt = 0;

  function recordEnd(request) {
    if (pendingRequests.delete(request)) {
      lastActivityAt = Date.now();
    }
  }
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', recordEnd);
  page.on('requestfailed', recordEnd);

  /** Resolves once no request has ended for a moment and, unless `ignorePending`, none is in flight. */
  async function waitUntilIdle({ignorePending}) {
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
  }

  return {waitUntilIdle, reset: () => pendingRequests.clear()};
}

module.exports = {trackRequests};

// Messages that come from the browser or react-native-web, and that a phone never shows.
const PREVIEW_ONLY_MESSAGES = [
  // Chromium logs every refused or failed request, whether or not the app handles it.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web lacks or deprecates features that libraries use on a phone.
  /^props\.pointerEvents is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^BackHandler is not supported on web/,
];

/** Appends each warning, error and uncaught exception of `page` to `problems`. */
function collectConsoleProblems(page, problems) {
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    const isProblem = ['warning', 'error'].includes(message.type());
    if (
      isProblem &&
      !PREVIEW_ONLY_MESSAGES.some(pattern => pattern.test(text))
    ) {
      problems.push(text);
    }
  });
}

module.exports = {collectConsoleProblems};

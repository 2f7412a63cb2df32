const {AxeBuilder} = require('@axe-core/playwright');
const {expect} = require('@playwright/test');

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

// These rules concern a browser's keyboard focus, which a phone does not have.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

// react-native-web removes the role of a modal while another one covers it.
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

/** Returns one line for each element that breaks a WCAG A or AA rule. */
async function findAccessibilityViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .exclude(COVERED_MODAL_SELECTOR)
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(violation =>
    violation.nodes.map(node => {
      const reason = node.any[0]?.message ?? violation.help;
      const html = node.html.replace(/ (class|style)="[^"]*"/g, '');
      return `${violation.id}: ${reason} ${html.slice(0, 200)}`;
    }),
  );
}

async function expectAccessible(page) {
  // Polling lets a transition end, since its opacity lowers the measured contrast.
  await expect.poll(() => findAccessibilityViolations(page)).toEqual([]);
}

module.exports = {expectAccessible, findAccessibilityViolations};

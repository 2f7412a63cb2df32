const {findClippedTexts} = require('../scripts/screenshots/clippedText');
const {expect, test} = require('./support');

test('the screenshot check reports only text that is cut off', async ({
  page,
}) => {
  await page.setContent(`
    <div id="root" style="width: 60px; white-space: nowrap">
      <div dir="auto" style="overflow: hidden">Urlaubsanspruchsberechnung</div>
      <div dir="auto" style="overflow: hidden">Zeit</div>
    </div>`);

  expect(await findClippedTexts(page)).toEqual(['Urlaubsanspruchsberechnung']);
});

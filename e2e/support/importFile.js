/** Presses the button named `buttonName` and answers the file dialog with a CSV file of `lines`. */
async function chooseCsvFile(page, buttonName, lines) {
  const chooserOpened = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: buttonName, exact: true}).click();
  const chooser = await chooserOpened;
  await chooser.setFiles({
    name: 'people.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

module.exports = {chooseCsvFile};

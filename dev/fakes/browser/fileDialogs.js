/** Opens the browser's file chooser. Resolves to a File, or null on cancel. */
export function chooseFile(accept) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    const finish = () => {
      input.remove();
      resolve(input.files[0] ?? null);
    };
    Object.assign(input, {type: 'file', accept, hidden: true});
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

export function saveFile({url, name}) {
  const link = document.createElement('a');
  Object.assign(link, {href: url, download: name});
  link.click();
}

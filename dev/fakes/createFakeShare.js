/** Stands in for react-native-share, and records what was shared. */
export function createFakeShare({disk, onFileShared}) {
  let isNextCancelled = false;

  async function describeFile(url, type) {
    const blob = disk.read(url);
    const name = disk.getName(url);
    onFileShared?.({url, name});
    // Blob.text() would drop a byte order mark.
    const decoder = new TextDecoder('utf-8', {ignoreBOM: true});
    return {name, type, text: decoder.decode(await blob.arrayBuffer())};
  }

  const fake = {
    shared: [],

    async open({message, url, type, failOnCancel = true}) {
      if (isNextCancelled) {
        isNextCancelled = false;
        if (failOnCancel) {
          throw new Error('User did not share');
        }
        return {success: false, dismissedAction: true};
      }
      fake.shared.push(url ? await describeFile(url, type) : {message});
      return {success: true};
    },

    cancelNext() {
      isNextCancelled = true;
    },
  };
  return fake;
}

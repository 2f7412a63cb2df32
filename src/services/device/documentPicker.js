export function createDocumentPicker(documentPicker) {
  const {types, errorCodes} = documentPicker;

  async function pickAndCopy() {
    const [picked] = await documentPicker.pick({
      // Android's providers often label a CSV file as plain text or Excel.
      type: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
    });
    const name = picked.name ?? 'import.csv';
    // Android's content:// URI may point at a cloud file, and its grant expires.
    const [copy] = await documentPicker.keepLocalCopy({
      files: [{uri: picked.uri, fileName: name}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      return {status: 'failed'};
    }
    return {
      status: 'picked',
      // The server detects the format from the content.
      file: {
        uri: copy.localUri,
        name,
        type: 'application/octet-stream',
        size: picked.size,
      },
    };
  }

  return {
    pickSpreadsheet: () =>
      pickAndCopy().catch(error => ({
        status:
          error.code === errorCodes.OPERATION_CANCELED ? 'cancelled' : 'failed',
      })),
  };
}

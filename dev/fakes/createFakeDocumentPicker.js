const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

/**
 * Stands in for @react-native-documents/picker. `chooseDocument` resolves to a
 * file, or null on cancel.
 */
export function createFakeDocumentPicker({chooseDocument, disk}) {
  return {
    errorCodes,
    types: {
      csv: ['text/csv', 'text/comma-separated-values'],
      plainText: 'text/plain',
      xls: 'application/vnd.ms-excel',
      xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    },
    async pick() {
      const file = await chooseDocument();
      if (file === null) {
        throw Object.assign(new Error('user canceled the document picker'), {
          code: errorCodes.OPERATION_CANCELED,
        });
      }
      const uri = await disk.saveTemporary(file, file.name);
      return [{uri, name: file.name, size: file.size}];
    },
    async keepLocalCopy({files: [{uri, fileName}]}) {
      const localUri = await disk.saveTemporary(disk.read(uri), fileName);
      return [{status: 'success', localUri}];
    },
  };
}

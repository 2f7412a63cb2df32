/**
 * Stands in for react-native-image-picker, and for the camera request of
 * react-native-permissions. `chooseImage` resolves to a file, or null on cancel.
 */
export function createFakeImagePicker({chooseImage, disk}) {
  let isGranted = true;

  async function launchPicker() {
    if (!isGranted) {
      return {errorCode: 'permission'};
    }
    const file = await chooseImage();
    if (file === null) {
      return {didCancel: true};
    }
    const uri = await disk.saveTemporary(file, file.name);
    return {assets: [{uri, fileName: file.name, type: file.type}]};
  }

  return {
    launchCamera: launchPicker,
    launchImageLibrary: launchPicker,
    permissions: {
      PERMISSIONS: {IOS: {CAMERA: 'ios.permission.CAMERA'}},
      request: async () => (isGranted ? 'granted' : 'blocked'),
    },

    setPermission(permission) {
      isGranted = permission === 'granted';
    },
  };
}

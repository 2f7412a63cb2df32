import {Platform} from 'react-native';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  // Lets iOS hand over a HEIC photo as a JPEG.
  assetRepresentationMode: 'compatible',
};

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
};

export function createImagePicker({imagePicker, permissions}) {
  // Android hands over to the camera app, which needs no permission of ours.
  // On iOS the picker never checks, and shows a black preview after a refusal.
  async function requestCameraAccess() {
    return Platform.OS === 'android'
      ? 'granted'
      : permissions.request(permissions.PERMISSIONS.IOS.CAMERA);
  }

  async function takePhoto() {
    const status = await requestCameraAccess();
    if (status !== 'granted') {
      return {status};
    }
    return mapResponse(await imagePicker.launchCamera(PICKER_OPTIONS));
  }

  async function choosePhoto() {
    return mapResponse(await imagePicker.launchImageLibrary(PICKER_OPTIONS));
  }

  return {
    /**
     * @param {'camera' | 'library'} source
     * @returns {Promise<{status: 'picked', file: import('./fileUris').LocalFile}
     *   | {status: 'cancelled' | 'denied' | 'blocked' | 'unavailable' | 'failed'}>}
     *   After `blocked`, only the system settings can grant access.
     */
    pickImage(source) {
      const result = source === 'camera' ? takePhoto() : choosePhoto();
      return result.catch(() => ({status: 'failed'}));
    },
  };
}

function mapResponse({didCancel, errorCode, assets}) {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    return {status: STATUS_BY_ERROR_CODE[errorCode] ?? 'failed'};
  }
  return {
    status: 'picked',
    file: {uri: asset.uri, name: asset.fileName, type: asset.type},
  };
}

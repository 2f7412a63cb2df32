import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = {success: 3000, error: 5000};

function presentToast(type, message) {
  Toast.show({type, text1: message, visibilityTime: VISIBILITY_MS[type]});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message) {
  presentToast('success', message);
}

export function showErrorToast(message) {
  presentToast('error', message);
}

import * as fileSystem from '@dr.pogodin/react-native-fs';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import * as documentPicker from '@react-native-documents/picker';
import {Picker} from '@react-native-picker/picker';
import * as crypto from 'expo-crypto';
import * as imageManipulator from 'expo-image-manipulator';
import {Linking, NativeModules} from 'react-native';
import Config from 'react-native-config';
import * as imagePicker from 'react-native-image-picker';
import * as keychain from 'react-native-keychain';
import * as localize from 'react-native-localize';
import * as permissions from 'react-native-permissions';
import Share from 'react-native-share';
import {createServices} from './createServices';
import {fileUris} from './fileUris';

/**
 * Builds the services of a phone. Call it once, outside any component: Android
 * delivers a notification press before React has mounted anything.
 */
export function createDeviceServices() {
  return createServices({
    build: {variables: Config, isRelease: !__DEV__},
    crypto,
    DateTimePicker,
    documentPicker,
    fileSystem,
    fileUris,
    imageFlattener: NativeModules.ImageFlattener,
    imageManipulator,
    imagePicker,
    keychain,
    linking: Linking,
    localize,
    network: NetInfo,
    notifee,
    notifeeEnums: {AndroidImportance, AuthorizationStatus, EventType},
    OptionPicker: Picker,
    permissions,
    share: Share,
    storage: AsyncStorage,
  });
}

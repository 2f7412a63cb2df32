import {useState} from 'react';

import {useAction} from '../../components';
import {useServices} from '../../services/device/ServicesContext';

/**
 * Returns `pickReceipt('camera' | 'library')`, which calls `onPick(file)` with a compressed JPEG.
 * `errorCode` is the reason why the last attempt returned no file: cameraDenied, libraryDenied, unavailable, failed or notImage.
 */
export function useReceiptPicker(onPick) {
  const {imagePicker, receiptCompressor} = useServices();
  const [errorCode, setErrorCode] = useState(null);
  const [busySource, setBusySource] = useState(null);

  async function compressImage(file) {
    try {
      return await receiptCompressor.compress(file);
    } catch (error) {
      setErrorCode(error.code === 'unreadable_image' ? 'notImage' : 'failed');
      return null;
    }
  }

  const [pickReceipt, isBusy] = useAction(async source => {
    setErrorCode(null);
    setBusySource(source);
    const {status, file} = await imagePicker.pickImage(source);
    if (status === 'picked') {
      const receiptFile = await compressImage(file);
      if (receiptFile) {
        await onPick(receiptFile);
      }
    } else if (status === 'denied' || status === 'blocked') {
      setErrorCode(`${source}Denied`);
    } else if (status !== 'cancelled') {
      setErrorCode(status);
    }
  });

  return {pickReceipt, errorCode, busySource: isBusy ? busySource : null};
}

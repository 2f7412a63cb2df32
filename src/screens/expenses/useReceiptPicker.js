import {useState} from 'react';

import {useAction} from '../../components';
import {useServices} from '../../services/device/ServicesContext';

/**
 * Returns `pickReceipt('camera' | 'library')`, which calls `onPick(file)` with a compressed JPEG.
 * `problem` names why the last attempt gave none: cameraDenied, libraryDenied, unavailable, failed or notImage.
 */
export function useReceiptPicker(onPick) {
  const {imagePicker, receiptCompressor} = useServices();
  const [problem, setProblem] = useState(null);
  const [busySource, setBusySource] = useState(null);

  async function compressImage(file) {
    try {
      return await receiptCompressor.compress(file);
    } catch (error) {
      setProblem(error.code === 'unreadable_image' ? 'notImage' : 'failed');
      return null;
    }
  }

  const [pickReceipt, isBusy] = useAction(async source => {
    setProblem(null);
    setBusySource(source);
    const {status, file} = await imagePicker.pickImage(source);
    if (status === 'picked') {
      const receiptFile = await compressImage(file);
      if (receiptFile) {
        await onPick(receiptFile);
      }
    } else if (status === 'denied' || status === 'blocked') {
      setProblem(`${source}Denied`);
    } else if (status !== 'cancelled') {
      setProblem(status);
    }
  });

  return {pickReceipt, problem, busySource: isBusy ? busySource : null};
}

import {useRef, useState} from 'react';

import {showErrorToast} from '../../components';
import {useUpdateNotificationSettingsMutation} from '../../services/api';
import {getErrorText} from '../../utils/errors';

/** Shows a switch's new position at once, and falls back to the saved categories when saving fails. */
export function useMutedCategories(savedMutedCategories) {
  const [updateSettings] = useUpdateNotificationSettingsMutation();
  const [editedCategories, setEditedCategories] = useState(null);
  const lastSaveRef = useRef(Promise.resolve());
  const mutedCategories = editedCategories ?? savedMutedCategories;

  async function saveCategories(categories) {
    const {error} = await updateSettings({body: {mutedCategories: categories}});
    if (error) {
      setEditedCategories(edited => (edited === categories ? null : edited));
      showErrorToast(getErrorText(error));
    }
  }

  function setCategoryEnabled(category, isEnabled) {
    const others = mutedCategories.filter(muted => muted !== category);
    const categories = isEnabled ? others : [...others, category];
    setEditedCategories(categories);
    // Each request carries the whole list, so they must reach the server in order.
    lastSaveRef.current = lastSaveRef.current.then(() =>
      saveCategories(categories),
    );
  }

  return {mutedCategories, setCategoryEnabled};
}

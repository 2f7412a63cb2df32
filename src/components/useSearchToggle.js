import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_SEARCH_LENGTH, SearchField} from './SearchField';
import {useDebouncedValue} from './useDebouncedValue';

/**
 * A search that a header button opens and closes. `action` goes to ScreenLayout's `actions`, `field`
 * into the list's header, and `search` (debounced, undefined when blank) to the query.
 */
export function useSearchToggle(placeholder) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(
    text.trim().slice(0, MAX_SEARCH_LENGTH),
  );

  function setOpen(nextIsOpen) {
    setText('');
    setIsOpen(nextIsOpen);
  }

  return {
    search: (isOpen && debouncedText) || undefined,
    action: {
      icon: 'search',
      label: t('common:actions.search'),
      active: isOpen,
      onPress: () => setOpen(!isOpen),
    },
    field: isOpen ? (
      <SearchField
        autoFocus
        value={text}
        onChangeText={setText}
        placeholder={placeholder}
      />
    ) : null,
    clear: () => setOpen(false),
  };
}

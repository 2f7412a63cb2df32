import {useLayoutEffect} from 'react';

import {i18n} from '../i18n';
import {selectLanguage} from '../i18n/languages';
import {useServices} from '../services/device/ServicesContext';
import {useSession} from '../store';

/** Keeps the app in the account's language, and in the phone's while nobody is signed in. */
export function useAppLanguage() {
  const {locale} = useServices();
  const {user} = useSession();
  const language = user?.language ?? selectLanguage(locale.getLanguages());

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [language]);
}

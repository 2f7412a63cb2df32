import {useTranslation} from 'react-i18next';

import {QueryFallback, ScreenLayout} from '../components';

const FORBIDDEN_QUERY = {error: {status: 403}};

/** Replaces a screen that the user's role may not use, which a link or a role change can leave open. */
export function ForbiddenScreen() {
  const {t} = useTranslation('home');
  return (
    <ScreenLayout title={t('appName')}>
      <QueryFallback query={FORBIDDEN_QUERY} />
    </ScreenLayout>
  );
}

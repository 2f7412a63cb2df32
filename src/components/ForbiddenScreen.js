import {useTranslation} from 'react-i18next';

import {QueryFallback} from './QueryFallback';
import {ScreenLayout} from './ScreenLayout';

const FORBIDDEN_QUERY = {error: {status: 403}};

/** Replaces a screen that the user's role may not use, which a link or a role change can leave open. */
export function ForbiddenScreen() {
  const {t} = useTranslation();
  return (
    <ScreenLayout title={t('home:appName')}>
      <QueryFallback query={FORBIDDEN_QUERY} />
    </ScreenLayout>
  );
}

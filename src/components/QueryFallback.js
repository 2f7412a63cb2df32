import {useTranslation} from 'react-i18next';

import {useConnectivity} from '../store';
import {getErrorText, isConnectionError, isGoneError} from '../utils/errors';
import {EmptyPlaceholder} from './EmptyPlaceholder';
import {ListSkeleton} from './ListSkeleton';
import {useGoBack} from './useGoBack';

const HTTP_FORBIDDEN = 403;

/** Cached data stays visible after a failed refetch, unless the record is gone or forbidden. */
export function hasUsableData(query) {
  return query.data !== undefined && !(query.error && isGoneError(query.error));
}

export function getQueryItems(query) {
  return hasUsableData(query) ? (query.items ?? query.data.items) : [];
}

/** What a query without usable data shows: its skeleton, or why it failed and what to do next. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton variant="detail" />,
  goneMessage,
  plain,
}) {
  const {t} = useTranslation();
  const {isOffline} = useConnectivity();
  const goBack = useGoBack();
  const {error} = query;
  // On a link that gets no answer, a request fails only at its timeout.
  const isUnreachable =
    isOffline && (error ? isConnectionError(error) : query.isFetching);

  if (!error && !isUnreachable) {
    return skeleton;
  }
  if (error && isGoneError(error)) {
    const isForbidden = error.status === HTTP_FORBIDDEN;
    return (
      <EmptyPlaceholder
        plain={plain}
        icon={isForbidden ? 'lock' : 'slash'}
        title={
          isForbidden
            ? t('common:states.forbidden.title')
            : t('common:states.gone.title')
        }
        message={
          goneMessage ??
          (isForbidden
            ? t('common:states.forbidden.message')
            : t('common:states.gone.message'))
        }
        action={
          goBack &&
          !plain && {
            label: t('common:states.gone.goBack'),
            variant: 'secondary',
            onPress: goBack,
          }
        }
      />
    );
  }
  return (
    <EmptyPlaceholder
      plain={plain}
      icon={isUnreachable ? 'cloud-off' : 'alert-circle'}
      title={
        isUnreachable
          ? t('common:states.offline.title')
          : t('common:states.error.title')
      }
      message={
        isUnreachable ? t('common:states.offline.message') : getErrorText(error)
      }
      action={{
        label: t('common:actions.retry'),
        variant: 'secondary',
        busy: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}

import {useTranslation} from 'react-i18next';

import {hasUsableData, ScreenFallback, useSheet} from '../../components';
import {useGetReviewCycleQuery} from '../../services/api';
import {CycleActionSheet} from './CycleActionSheet';
import {CycleDetail} from './CycleDetail';

export function ReviewCycleDetailScreen({route}) {
  const {t} = useTranslation('reviews');
  const query = useGetReviewCycleQuery({id: route.params.cycleId});
  const actionSheet = useSheet();

  // The sheet stays outside the layout, which is replaced when the cycle is opened or deleted.
  return (
    <>
      {hasUsableData(query) ? (
        <CycleDetail query={query} onAction={actionSheet.open} />
      ) : (
        <ScreenFallback title={t('cycle.title')} query={query} />
      )}
      {query.data && actionSheet.payload ? (
        <CycleActionSheet
          {...actionSheet.props}
          cycle={query.data}
          action={actionSheet.payload}
        />
      ) : null}
    </>
  );
}

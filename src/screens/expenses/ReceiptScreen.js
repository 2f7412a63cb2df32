import {useTranslation} from 'react-i18next';

import {
  EmptyPlaceholder,
  hasUsableData,
  ListSkeleton,
  QueryFallback,
  ScreenLayout,
  useGoBack,
} from '../../components';
import {useImageSource} from '../../store';
import {useExpenseQuery} from './useExpenseQuery';
import {ZoomableImage} from './ZoomableImage';

function ReceiptViewer({source}) {
  const {t} = useTranslation('expenses');
  return (
    <ScreenLayout title={t('receipt.title')} scroll={false}>
      <ZoomableImage source={source} label={t('receipt.imageLabel')} />
    </ScreenLayout>
  );
}

function StoredReceipt({expenseId}) {
  const {t} = useTranslation('expenses');
  const goBack = useGoBack();
  const query = useExpenseQuery(expenseId);
  const expense = hasUsableData(query) ? query.data : undefined;
  const image = useImageSource(expense?.receiptUrl);

  if (expense?.receiptUrl && image.source) {
    return <ReceiptViewer source={image.source} />;
  }
  return (
    <ScreenLayout title={t('receipt.title')}>
      {expense?.receiptUrl === null ? (
        <EmptyPlaceholder
          icon="slash"
          title={t('receipt.none')}
          action={
            goBack && {label: t('common:states.gone.goBack'), onPress: goBack}
          }
        />
      ) : (
        <QueryFallback
          query={expense ? image : query}
          skeleton={<ListSkeleton variant="detail" />}
        />
      )}
    </ScreenLayout>
  );
}

/** Shows `file`, a photo that has not been sent yet, or else the receipt of `expenseId`. */
export function ReceiptScreen({route}) {
  const {expenseId, file} = route.params;
  return file?.uri ? (
    <ReceiptViewer source={{uri: file.uri}} />
  ) : (
    <StoredReceipt expenseId={expenseId} />
  );
}

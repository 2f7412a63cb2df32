import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  EmptyPlaceholder,
  hasUsableData,
  ScreenFallback,
  ScreenLayout,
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
  const navigation = useNavigation();
  const query = useExpenseQuery(expenseId);
  const expense = hasUsableData(query) ? query.data : undefined;
  const image = useImageSource(expense?.receiptUrl);

  if (expense?.receiptUrl === null) {
    return (
      <ScreenLayout title={t('receipt.title')}>
        <EmptyPlaceholder
          icon="slash"
          title={t('receipt.none')}
          action={{
            label: t('common:states.gone.goBack'),
            variant: 'secondary',
            onPress: navigation.goBack,
          }}
        />
      </ScreenLayout>
    );
  }
  return expense && image.source ? (
    <ReceiptViewer source={image.source} />
  ) : (
    <ScreenFallback
      title={t('receipt.title')}
      query={expense ? image : query}
    />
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

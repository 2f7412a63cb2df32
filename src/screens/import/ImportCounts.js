import {useTranslation} from 'react-i18next';

import {MetricRow, useFormatters} from '../../components';

export function ImportCounts({result}) {
  const {t} = useTranslation('import');
  const {formatNumber} = useFormatters();
  return (
    <MetricRow
      metrics={[
        {label: t('changes.create'), value: formatNumber(result.createdCount)},
        {label: t('changes.update'), value: formatNumber(result.updatedCount)},
        {
          label: t('changes.unchanged'),
          value: formatNumber(result.unchangedCount),
        },
      ]}
    />
  );
}

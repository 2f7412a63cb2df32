import {useTranslation} from 'react-i18next';

import {InlineAlert, ListItem, ListSection} from '../../components';
import {CycleSummary} from './CycleSummary';

export function DraftCycleSummary({cycle, onEdit}) {
  const {t} = useTranslation('reviews');
  return (
    <>
      <CycleSummary cycle={cycle} />
      <InlineAlert tone="info" message={t('cycle.draftNote')} />
      <ListSection
        title={t('criteria.title')}
        action={{
          label: t('common:actions.edit'),
          onlineOnly: true,
          onPress: onEdit,
        }}>
        {cycle.criteria.map(criterion => (
          <ListItem key={criterion} title={criterion} titleLines={0} />
        ))}
      </ListSection>
    </>
  );
}

import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ListSection,
  ProgressBar,
  useFormatters,
} from '../../components';

export function ProjectTotals({week}) {
  const {t} = useTranslation('time');
  const {formatDuration} = useFormatters();
  if (week.projects.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('week.byProject')}>
      {week.projects.map(({projectId, projectName, minutes}) => (
        <ListItem
          key={projectId}
          title={projectName}
          value={formatDuration(minutes)}>
          <ProgressBar value={minutes / week.totalMinutes} />
        </ListItem>
      ))}
    </ListSection>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  ErrorAlert,
  InlineAlert,
  ListItem,
  ListSection,
  PageHeading,
  ScreenLayout,
  useAction,
} from '../../components';
import {useServices} from '../../services/device/ServicesContext';
import {useFileDownload, useToday} from '../../store';

const CONTENT_ICONS = {
  people: 'users',
  work: 'folder',
  leave: 'sun',
  expenses: 'credit-card',
  growth: 'award',
  decisions: 'file-text',
};

export function DataExportScreen() {
  const {t} = useTranslation('audit');
  const today = useToday();
  const {share} = useServices();
  const downloadFile = useFileDownload();
  const [error, setError] = useState(null);
  const [exportData, isExporting] = useAction(
    async () => {
      setError(null);
      const file = await downloadFile({
        operation: 'exportOrganization',
        name: `crewline-${today}.zip`,
        type: 'application/zip',
      });
      await share.shareFile(file, {title: t('export.title')});
    },
    {onError: setError},
  );

  const footer = (
    <>
      <ErrorAlert error={error} />
      <Button
        icon="download"
        label={isExporting ? t('export.busy') : t('export.action')}
        busy={isExporting}
        onlineOnly
        onPress={exportData}
      />
    </>
  );
  return (
    <ScreenLayout title={t('export.title')} footer={footer}>
      <PageHeading
        title={t('export.heading')}
        subtitle={t('export.introduction')}
      />
      <InlineAlert tone="warning" icon="lock" message={t('export.warning')} />
      <ListSection
        title={t('export.contentsTitle')}
        footer={t('export.omitted')}>
        {Object.entries(CONTENT_ICONS).map(([name, icon]) => (
          <ListItem
            key={name}
            icon={icon}
            title={t(`export.contents.${name}`)}
          />
        ))}
      </ListSection>
    </ScreenLayout>
  );
}

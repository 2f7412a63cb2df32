import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, ErrorAlert, ScreenLayout, useSheet} from '../../components';
import {ImportConfirmationSheet} from './ImportConfirmationSheet';
import {ImportGuide} from './ImportGuide';
import {ImportPreview} from './ImportPreview';
import {ImportResult} from './ImportResult';
import {PreviewButton} from './PreviewButton';
import {usePeopleImport} from './usePeopleImport';

export function PeopleImportScreen() {
  const {t} = useTranslation('import');
  const peopleImport = usePeopleImport();
  const confirmationSheet = useSheet();
  const [result, setResult] = useState(null);
  const {draft, error, isChecking, chooseFile, applyImport} = peopleImport;

  if (result) {
    return <ImportResult result={result} />;
  }
  if (!draft) {
    const footer = (
      <>
        <ErrorAlert error={error} />
        <Button
          icon="file-plus"
          label={t('chooseFile')}
          busy={isChecking}
          onlineOnly
          onPress={chooseFile}
        />
      </>
    );
    return (
      <ScreenLayout title={t('title')} footer={footer}>
        <ImportGuide />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('title')}
      scroll={false}
      footer={
        <PreviewButton
          peopleImport={peopleImport}
          onImport={confirmationSheet.open}
        />
      }>
      <ImportPreview peopleImport={peopleImport} />
      <ImportConfirmationSheet
        {...confirmationSheet.props}
        preview={draft.preview}
        applyImport={applyImport}
        onSuccess={setResult}
      />
    </ScreenLayout>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, ErrorAlert, ScreenLayout, useSheet} from '../../components';
import {ImportConfirmationSheet} from './ImportConfirmationSheet';
import {ImportGuide} from './ImportGuide';
import {ImportPreview} from './ImportPreview';
import {ImportResult} from './ImportResult';
import {countChanges, isAmbiguousDate} from './importRules';
import {usePeopleImport} from './usePeopleImport';

function PreviewButton({peopleImport, onImport}) {
  const {t} = useTranslation('import');
  const {draft, isChecking, chooseFile} = peopleImport;
  const {errors} = draft.preview;
  const changeCount = countChanges(draft.preview);

  if (errors.length > 0 && errors.every(isAmbiguousDate)) {
    return (
      <Button
        label={t('confirmation.action')}
        busy={isChecking}
        disabled
        disabledReason={t('dateOrder.required')}
      />
    );
  }
  if (errors.length > 0 || changeCount === 0) {
    return (
      <Button
        label={t('preview.chooseAgain')}
        busy={isChecking}
        onlineOnly
        onPress={chooseFile}
      />
    );
  }
  return (
    <Button
      label={t('preview.action', {count: changeCount})}
      busy={isChecking}
      onlineOnly
      onPress={onImport}
    />
  );
}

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

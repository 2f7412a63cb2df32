import {useTranslation} from 'react-i18next';

import {
  ErrorAlert,
  InlineAlert,
  ListItem,
  ListSection,
  TextButton,
  useFormatters,
} from '../../components';
import {DateOrderQuestion} from './DateOrderQuestion';
import {ImportCounts} from './ImportCounts';
import {countChanges} from './importRules';

export function PreviewHeader({peopleImport, errorCount}) {
  const {t} = useTranslation('import');
  const {formatList} = useFormatters();
  const {draft, error, isChecking, chooseFile, setDateOrder} = peopleImport;
  const {file, preview, ambiguousDate, dateOrder} = draft;
  const {ignoredColumns} = preview;
  const isValid = preview.errors.length === 0;

  return (
    <>
      <ListSection>
        <ListItem
          icon="file-text"
          title={file.name}
          subtitle={t('preview.notSaved')}
          control={
            <TextButton
              label={t('common:actions.change')}
              accessibilityLabel={t('preview.changeFile')}
              disabled={isChecking}
              onlineOnly
              onPress={chooseFile}
            />
          }
        />
      </ListSection>
      <ErrorAlert error={error} />
      {ambiguousDate ? (
        <DateOrderQuestion
          ambiguousDate={ambiguousDate}
          value={dateOrder}
          onChange={setDateOrder}
          disabled={isChecking}
        />
      ) : null}
      {isValid ? <ImportCounts result={preview} /> : null}
      {isValid && countChanges(preview) === 0 ? (
        <InlineAlert tone="success" message={t('preview.noChanges')} />
      ) : null}
      {ignoredColumns.length > 0 ? (
        <InlineAlert
          tone="neutral"
          title={t('preview.ignoredColumns', {count: ignoredColumns.length})}
          message={formatList(ignoredColumns)}
        />
      ) : null}
      {errorCount > 0 ? (
        <InlineAlert
          title={t('preview.errorCount', {count: errorCount})}
          message={t('preview.fixErrors')}
        />
      ) : null}
    </>
  );
}

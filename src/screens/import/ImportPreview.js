import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ErrorAlert,
  InlineAlert,
  ListItem,
  ListSection,
  PagedList,
  TextButton,
  useFormatters,
} from '../../components';
import {DateOrderQuestion} from './DateOrderQuestion';
import {ImportCounts} from './ImportCounts';
import {countChanges, isAmbiguousDate, sortRowsByChange} from './importRules';
import {PersonRow} from './PersonRow';
import {RowErrorItem} from './RowErrorItem';

/** The date question stands for every ambiguous date, so those are not listed. */
function listErrors(preview) {
  return preview.errors
    .filter(error => !isAmbiguousDate(error))
    .map((error, index) => ({...error, id: `error-${index}`}));
}

function PreviewHeader({peopleImport, errorCount}) {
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
      {errorCount > 0 ? (
        <InlineAlert
          title={t('preview.errorCount', {count: errorCount})}
          message={t('preview.fixErrors')}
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
    </>
  );
}

/** Lists the errors of the checked file, or its people when it has none. */
export function ImportPreview({peopleImport}) {
  const {t} = useTranslation('import');
  const {preview} = peopleImport.draft;
  const hasErrors = preview.errors.length > 0;
  const items = useMemo(
    () => (hasErrors ? listErrors(preview) : sortRowsByChange(preview.rows)),
    [hasErrors, preview],
  );
  const listProps = hasErrors
    ? {renderItem: error => <RowErrorItem error={error} />}
    : {
        renderItem: row => <PersonRow row={row} />,
        getKey: row => row.row,
        getSection: row => t(`changes.${row.change}`),
      };

  return (
    <PagedList
      {...listProps}
      query={{data: preview, refetch: peopleImport.refreshPreview}}
      items={items}
      header={
        <PreviewHeader
          peopleImport={peopleImport}
          errorCount={hasErrors ? items.length : 0}
        />
      }
    />
  );
}

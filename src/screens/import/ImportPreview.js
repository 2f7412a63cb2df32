import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {PagedList} from '../../components';
import {isAmbiguousDate, sortRowsByChange} from './importRules';
import {PersonRow} from './PersonRow';
import {PreviewHeader} from './PreviewHeader';
import {RowErrorItem} from './RowErrorItem';

/** The date question stands for every ambiguous date, so those are not listed. */
function listErrors(preview) {
  return preview.errors
    .filter(error => !isAmbiguousDate(error))
    .map((error, index) => ({...error, id: `error-${index}`}));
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

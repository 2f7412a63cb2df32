import {useTranslation} from 'react-i18next';

import {Button} from '../../components';
import {countChanges, isAmbiguousDate} from './importRules';

/** The next step after a preview: answer the date question, choose another file, or import. */
export function PreviewButton({peopleImport, onImport}) {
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

import {useTranslation} from 'react-i18next';

import {ChooserSheet, RecordField, useChooserQuery} from '../../components';

const getName = template => template.name;

/** A form field whose value is the id of a checklist template. */
export function TemplateField(fieldProps) {
  const {t} = useTranslation('onboarding');
  const chooser = useChooserQuery(
    'listOnboardingTemplates',
    {},
    {getText: getName},
  );
  const label = t('templates.field');

  return (
    <RecordField
      {...fieldProps}
      label={label}
      required
      getName={getName}
      renderChooser={sheetProps => (
        <ChooserSheet
          {...sheetProps}
          {...chooser}
          title={label}
          getLabel={getName}
          getDescription={template =>
            t('templates.stepCount', {count: template.steps.length})
          }
          emptyTitle={t('templates.noneToChoose')}
        />
      )}
    />
  );
}

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Columns,
  DateField,
  FieldFrame,
  FormLayout,
  PickerField,
  TextField,
  useEnums,
  useFormatters,
  useSubmitForm,
} from '../../components';
import {schemaLimits} from '../../services/api';
import {useServices} from '../../services/device/ServicesContext';
import {useQueuedMutation} from '../../store';
import {toCalendarDate} from '../../utils/calendarDates';
import {ApproverPreview} from '../approvals/ApproverPreview';
import {ProjectField} from '../projects/ProjectField';
import {useProjectName} from '../projects/useProjectName';
import {AmountFields} from './AmountFields';
import {
  buildClaimRequest,
  buildReceiptRequests,
  pickClaimFields,
} from './expenseRequests';
import {getReceipt} from './getReceipt';
import {ReceiptSection} from './ReceiptSection';
import {useReceiptPicker} from './useReceiptPicker';
import {useUnsentExpense} from './useUnsentExpenses';

/**
 * Saves `expense` through the offline queue. `isNew` is true when the server does not have it.
 * `alert` is drawn above the fields.
 */
export function ExpenseForm({title, expense, isNew, alert}) {
  const {t} = useTranslation('expenses');
  const navigation = useNavigation();
  const {getEnumOptions} = useEnums();
  const {currency: organizationCurrency} = useFormatters();
  const {createUuid} = useServices();
  const submitRequests = useQueuedMutation();
  const unsent = useUnsentExpense(expense.id);
  const [wasUnsent] = useState(Boolean(unsent));
  const [defaultValues] = useState(() => ({
    ...pickClaimFields(expense),
    receipt: getReceipt(expense, unsent),
  }));
  const [isDraftSave, setIsDraftSave] = useState(false);

  function listReceiptRequests(claim, receipt) {
    // The queue deletes its copy of a photo that it sends while the form is open.
    const isAlreadySent =
      receipt?.file &&
      receipt.file.uri === defaultValues.receipt?.file?.uri &&
      !unsent?.receiptItem;
    return isAlreadySent ? [] : buildReceiptRequests(claim, receipt);
  }

  async function saveExpense({receipt, ...values}, options) {
    const isDraft = options?.isDraft === true;
    setIsDraftSave(isDraft);
    const isForeign = values.currency !== organizationCurrency;
    const claim = {
      ...expense,
      ...values,
      projectName: projectName ?? expense.projectName,
      convertedAmount: isForeign ? values.convertedAmount : null,
    };
    const editId = isNew ? undefined : createUuid();
    const {outcome} = await submitRequests(
      [
        buildClaimRequest(claim, {isDraft, editId}),
        ...listReceiptRequests(claim, receipt),
      ],
      {replaceRecord: wasUnsent},
    );
    if (outcome === 'queued') {
      return t('form.queued');
    }
    return isDraft ? t('form.draftSaved') : t('form.submitted');
  }

  const form = useSubmitForm({
    defaultValues,
    limits: schemaLimits.NewExpenseInput,
    onSubmit: saveExpense,
    // The receipt follows the last text field.
    submitsOnReturn: false,
    errorFields: {not_found: 'projectId'},
    successMessage: message => message,
    onSuccess: () => navigation.goBack(),
  });
  const projectName = useProjectName(
    useWatch({control: form.control, name: 'projectId'}),
  );
  const {field: receiptField} = useController({
    control: form.control,
    name: 'receipt',
  });
  const picker = useReceiptPicker(file => receiptField.onChange({file}));
  // Saving while a photo is being compressed would leave it out.
  const isPicking = picker.busySource !== null;
  const isSavingDraft = form.isSaving && isDraftSave;
  const isSubmitting = form.isSaving && !isDraftSave;

  return (
    <FormLayout
      form={form}
      title={title}
      submitLabel={t('common:actions.submit')}
      submitProps={{busy: isSubmitting, disabled: isPicking || isSavingDraft}}
      secondaryAction={{
        label: t('form.saveDraft'),
        busy: isSavingDraft,
        disabled: isPicking || isSubmitting,
        onPress: () => form.submit({isDraft: true}),
      }}
      onlineOnly={false}>
      {alert}
      <AmountFields form={form} />
      <ProjectField
        name="projectId"
        label={t('fields.project')}
        initialName={expense.projectName}
      />
      <Columns>
        <DateField
          name="date"
          label={t('fields.date')}
          // The server judges a future date in the phone's time zone.
          maximumDate={toCalendarDate(new Date())}
        />
        <PickerField
          name="category"
          label={t('fields.category')}
          options={getEnumOptions('expenseCategory')}
        />
      </Columns>
      <TextField name="description" label={t('fields.description')} optional />
      <FieldFrame
        isGroup
        label={t('common:labels.optionalField', {label: t('receipt.title')})}>
        <ReceiptSection
          expenseId={expense.id}
          receipt={receiptField.value}
          picker={picker}
          onRemove={() => receiptField.onChange(null)}
        />
      </FieldFrame>
      <ApproverPreview subjectType="expense" />
    </FormLayout>
  );
}

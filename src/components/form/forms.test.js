import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useWatch} from 'react-hook-form';

import {
  confirmPicker,
  fillField,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {getFieldErrorText} from '../../utils/errors';
import {
  DateField,
  DecimalField,
  FormLayout,
  PickerField,
  TextField,
  useSubmitForm,
} from '..';

function FormScreen({navigation, field, defaultValue, limits, onSubmit}) {
  const form = useSubmitForm({
    defaultValues: {value: defaultValue},
    limits: {value: limits},
    onSubmit: values => onSubmit(values.value),
    successMessage: 'Saved',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormLayout form={form} title="Form" submitLabel="Save">
      {field}
    </FormLayout>
  );
}

function FieldsWithReason(fieldProps) {
  const value = useWatch({name: 'value'});
  return (
    <>
      {value ? <TextField name="reason" label="Reason" /> : null}
      <TextField {...fieldProps} />
    </>
  );
}

async function renderForm(
  Field,
  {fieldProps, defaultValue = null, limits, onSubmit = jest.fn()} = {},
) {
  const field = <Field name="value" label="Value" {...fieldProps} />;
  const {navigation} = await renderScreen(FormScreen, {
    props: {field, defaultValue, limits, onSubmit},
  });
  return {navigation, onSubmit};
}

async function submitText(text) {
  await fillField('Value', text);
  await pressButton('Save');
}

describe('a form', () => {
  test('ignores a second tap while it saves', async () => {
    const {onSubmit} = await renderForm(TextField, {
      onSubmit: jest.fn(() => new Promise(() => {})),
    });
    const button = screen.getByRole('button', {name: 'Save'});
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('shows a toast after a save', async () => {
    await renderForm(TextField);
    await submitText('Web shop');
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  test('leaves without a question after a save', async () => {
    const {navigation} = await renderForm(TextField);
    await submitText('Web shop');
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test('shows a server error at its field', async () => {
    const error = {
      status: 422,
      code: 'invalid',
      errors: [{field: 'value', code: 'required'}],
    };
    await renderForm(TextField, {onSubmit: () => Promise.reject(error)});
    await submitText('Web shop');
    expect(screen.getByLabelText('Value').props.accessibilityHint).toBe(
      getFieldErrorText({code: 'required'}),
    );
  });

  test('keeps the typed text under an alert when the server does not answer', async () => {
    await renderForm(TextField, {
      onSubmit: () => Promise.reject({status: 0, code: 'network_error'}),
    });
    await submitText('Web shop');
    expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('Web shop');
  });

  test('can be sent again after a failure', async () => {
    const onSubmit = jest.fn().mockRejectedValueOnce({status: 500});
    const {navigation} = await renderForm(TextField, {onSubmit});
    await submitText('Web shop');
    await pressButton('Save');
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test('asks before it discards edits', async () => {
    const {navigation} = await renderForm(TextField);
    await fillField('Value', 'Web shop');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('Current');
  });

  test('leaves once the user discards the edits', async () => {
    const {navigation} = await renderForm(TextField);
    await fillField('Value', 'Web shop');
    await pressButton('Back');
    await pressButton('Discard');
    await waitFor(() =>
      expect(navigation.getCurrentRoute().name).toBe('Previous'),
    );
  });

  test('submits on the return key of its last field', async () => {
    const {onSubmit} = await renderForm(TextField, {defaultValue: 'Web shop'});
    await act(async () =>
      fireEvent(screen.getByLabelText('Value'), 'submitEditing'),
    );
    expect(onSubmit).toHaveBeenCalledWith('Web shop');
  });

  test('ends at its last field after another appeared above it', async () => {
    await renderForm(FieldsWithReason);
    await fillField('Value', 'Other');
    expect(screen.getByLabelText('Reason')).toHaveProp('returnKeyType', 'next');
    expect(screen.getByLabelText('Value')).toHaveProp('returnKeyType', 'done');
  });
});

describe('TextField', () => {
  test.each([
    [
      {required: true, minLength: 1, maxLength: 3},
      ' ',
      'This field is required.',
    ],
    [{maxLength: 3}, 'abcd', 'Use at most 3 characters.'],
    [{minLength: 8}, 'abcd', 'Use at least 8 characters.'],
  ])('with the limits %j refuses %j', async (limits, text, expected) => {
    await renderForm(TextField, {limits});
    await submitText(text);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('accepts empty text when the schema requires only the key', async () => {
    const {onSubmit} = await renderForm(TextField, {
      limits: {required: true, maxLength: 3},
      defaultValue: '',
    });
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith('');
  });
});

describe('DecimalField', () => {
  test.each([
    [{currency: 'EUR'}, '14,50', '14.50'],
    [{currency: 'KWD'}, '1.234', '1.234'],
    [{asNumber: true, signed: true}, '-2,5', -2.5],
    [{}, '', null],
  ])('with %j submits %j as %j', async (fieldProps, text, expected) => {
    const {onSubmit} = await renderForm(DecimalField, {
      fieldProps,
      defaultValue: '1',
    });
    await submitText(text);
    expect(onSubmit).toHaveBeenCalledWith(expected);
  });

  test.each([
    [{currency: 'JPY'}, '1500.5', 'Enter a whole number.'],
    [{currency: 'EUR'}, '1,000', 'Use at most 2 decimal places.'],
    [{positive: true}, '0', 'Enter a number above 0.'],
    [{max: 100000}, '100000.01', 'Enter 100,000 or less.'],
    [{}, '1,2,3', 'Enter a number.'],
  ])('with %j refuses %j', async (fieldProps, text, expected) => {
    await renderForm(DecimalField, {fieldProps});
    await submitText(text);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('echoes the amount that it read', async () => {
    await renderForm(DecimalField, {fieldProps: {currency: 'EUR'}});
    await fillField('Value', '14,5');
    expect(screen.getByText('€14.50')).toBeOnTheScreen();
  });
});

describe('a picker field', () => {
  async function confirmPickerAndSave() {
    await confirmPicker();
    await waitFor(() =>
      expect(screen.queryAllByTestId('sheet').length).toBe(0),
    );
    await pressButton('Save');
  }

  test('submits the picked date', async () => {
    const {onSubmit} = await renderForm(DateField);
    await pressButton(/^Value/);
    fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-03-12');
    await confirmPickerAndSave();
    expect(onSubmit).toHaveBeenCalledWith('2027-03-12');
  });

  test('submits the first option when it starts without a value', async () => {
    const {onSubmit} = await renderForm(PickerField, {
      fieldProps: {options: [{value: 'low', label: 'Low'}]},
    });
    await pressButton(/^Value/);
    fireEvent.press(screen.getByRole('radio', {name: 'Low'}));
    await confirmPickerAndSave();
    expect(onSubmit).toHaveBeenCalledWith('low');
  });

  test('can be cleared when it is optional', async () => {
    const {onSubmit} = await renderForm(DateField, {
      fieldProps: {optional: true},
      defaultValue: '2027-03-12',
    });
    await pressButton(/^Clear/);
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith(null);
  });
});

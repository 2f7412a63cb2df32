import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Columns,
  DecimalField,
  SelectField,
  useFormatters,
} from '../../components';
import {CURRENCY_CODES} from '../../utils/currencies';
import {MAX_AMOUNT} from './expenseRules';

/** The amount with its currency, and for a foreign claim its cost in the organization's currency. */
export function AmountFields({form}) {
  const {t} = useTranslation('expenses');
  const {currency: organizationCurrency} = useFormatters();
  const currency = useWatch({control: form.control, name: 'currency'});
  const currencyOptions = [
    ...new Set([organizationCurrency, currency, ...CURRENCY_CODES]),
  ].map(code => ({value: code, label: code}));

  return (
    <>
      <Columns>
        <DecimalField
          name="amount"
          label={t('fields.amount')}
          currency={currency}
          unit={null}
          max={MAX_AMOUNT}
          positive
        />
        <SelectField
          name="currency"
          label={t('fields.currency')}
          options={currencyOptions}
          // The currency sets how many decimals the amount may have.
          rules={{deps: 'amount'}}
          searchable
        />
      </Columns>
      {currency === organizationCurrency ? null : (
        <DecimalField
          name="convertedAmount"
          label={t('fields.convertedAmount', {currency: organizationCurrency})}
          hint={t('form.convertedAmountHint')}
          currency={organizationCurrency}
          positive
          optional
        />
      )}
    </>
  );
}

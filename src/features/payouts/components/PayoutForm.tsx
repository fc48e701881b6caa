import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Balance, PayoutQueueItem } from '@/shared/api/generated';
import { Button, FormTextField, showSubmitError, showSuccess, Text } from '@/shared/components';
import { formatMoneyInput, parseMoneyInput, useFormatters } from '@/shared/format';

import { useRecordPayoutMutation } from '../api';

interface PayoutFormProps {
  account: PayoutQueueItem;
  balance: Balance;
  onRecorded: () => void;
}

export function PayoutForm({ account, balance, onRecorded }: PayoutFormProps) {
  const { t } = useTranslation('payouts');
  const { formatMoney } = useFormatters();
  const [recordPayout] = useRecordPayoutMutation();
  const { currency, currencyDecimals, owedMinor } = balance;
  const form = useForm({
    defaultValues: { amountMinor: formatMoneyInput(owedMinor, currencyDecimals), reference: '' },
  });

  const submitForm = form.handleSubmit(async (values) => {
    const amountMinor = parseMoneyInput(values.amountMinor, currencyDecimals);
    if (!amountMinor) {
      const example = formatMoneyInput(owedMinor, currencyDecimals);
      return form.setError('amountMinor', { message: t('record.invalidAmount', { example }) });
    }
    if (amountMinor > owedMinor) {
      const amount = formatMoney(owedMinor, balance);
      return form.setError('amountMinor', { message: t('record.amountTooHigh', { amount }) });
    }
    const { error } = await recordPayout({
      userId: account.userId,
      payoutCreation: { amountMinor, currency, reference: values.reference },
    });
    if (error) return showSubmitError(error, form);
    showSuccess(t('record.done', { amount: formatMoney(amountMinor, balance) }));
    onRecorded();
  });

  return (
    <>
      <Text color="secondary">{t('record.message', { name: account.holderName })}</Text>
      <FormTextField
        control={form.control}
        name="amountMinor"
        label={t('record.amount', { currency })}
        inputMode="decimal"
      />
      <FormTextField
        control={form.control}
        name="reference"
        label={t('record.reference')}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={t('record.submit')} className="mt-2" onPress={submitForm} />
    </>
  );
}

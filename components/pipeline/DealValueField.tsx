import { useLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import type { PipelineEntry } from '@/src/api/types';
import { useAutosave } from '@/src/hooks/use-autosave';
import { useDiscardGuard } from '@/src/hooks/use-discard-guard';
import { useEntryActions } from '@/src/hooks/use-entry-actions';
import { formatDecimal, formatMoney } from '@/src/lib/number-formatting';
import { parseAmount } from '@/src/lib/number-parsing';

function isValidAmount(text: string): boolean {
  return text.trim() === '' || parseAmount(text) !== null;
}

export function DealValueField({ entry }: { entry: PipelineEntry }): ReactNode {
  const { t } = useTranslation();
  const { updateEntry } = useEntryActions();
  const localCurrency = useLocales()[0].currencyCode ?? 'USD';
  const currency = entry.currency ?? localCurrency;
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const { value, isDirty, changeValue, finishEditing } = useAutosave(
    entry.dealValue === null ? '' : formatDecimal(entry.dealValue),
    (text) =>
      isValidAmount(text) && updateEntry(entry.brand, { dealValue: parseAmount(text), currency }),
  );
  const currencyNames = t('currencies', { returnObjects: true });
  const dealValue = parseAmount(value);
  const isValid = isValidAmount(value);
  useDiscardGuard(!isValid);

  return (
    <>
      <TextField
        label={t('pipeline.dealValue')}
        hint={dealValue === null ? undefined : formatMoney(dealValue, currency)}
        error={isValid || isDirty ? undefined : t('pipeline.dealValueError')}
        value={value}
        onChangeText={changeValue}
        // Invalid text stays in the field, beside its error.
        onBlur={() => isValid && finishEditing()}
        keyboardType="decimal-pad"
        returnKeyType="done"
        trailing={
          <TextButton
            trailingIcon="chevron-down"
            label={currency}
            accessibilityLabel={t('pipeline.changeCurrency', { currency })}
            onPress={() => setIsChoosingCurrency(true)}
          />
        }
      />
      {isChoosingCurrency && (
        <OptionSheet
          title={t('pipeline.currency')}
          onClose={() => setIsChoosingCurrency(false)}
          optionGroups={[
            [...new Set([localCurrency, currency, ...Object.keys(currencyNames)])].map((code) => ({
              title: code,
              subtitle: currencyNames[code],
              isSelected: code === currency,
              onSelect: () =>
                updateEntry(entry.brand, { dealValue: entry.dealValue, currency: code }),
            })),
          ]}
        />
      )}
    </>
  );
}

import { useMemo, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CURRENCIES, type Currency } from '../../archery/club/money';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormFields';
import type { PickerOption } from '../../components/PickerSheet';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import type { Club } from '../../contract/clubs';
import { useClubForm } from '../../hooks/club/useClubForm';
import { useFormat } from '../../hooks/useFormat';

/** "America/New_York" becomes "New York". */
function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount. */
function getCurrencyName(currency: Currency, locale: string): string {
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
  });
  return format.format(1).replace('1', '').trim();
}

function useCurrencyOptions(): PickerOption<Currency>[] {
  const { locale } = useFormat();
  return useMemo(
    () =>
      CURRENCIES.map(currency => ({
        value: currency,
        label: `${getCurrencyName(currency, locale)} (${currency})`,
      })),
    [locale],
  );
}

export function ClubFormScreen({ club }: { club?: Club }): ReactElement {
  const { t } = useTranslation();
  const { form, timeZones, isSaving, saveClub } = useClubForm(club);
  const currencyOptions = useCurrencyOptions();

  return (
    <Screen
      title={t(club ? 'club.form.editTitle' : 'club.form.createTitle')}
      footer={
        <Button
          label={t(club ? 'common.save' : 'club.form.create')}
          isLoading={isSaving}
          onPress={saveClub}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('club.form.name')}
        hint={club?.verified ? t('club.errors.nameLocked') : undefined}
        readOnly={club?.verified}
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="currency"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('club.form.currency')}
            hint={t('club.form.currencyHint')}
            error={fieldState.error?.message}
            options={currencyOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {timeZones.length > 1 && (
        <SelectField
          label={t('club.form.timeZone')}
          options={timeZones.map(value => ({
            value,
            label: getCityName(value),
          }))}
          value={form.watch('timeZone')}
          onChange={timeZone =>
            form.setValue('timeZone', timeZone, { shouldDirty: true })
          }
        />
      )}
    </Screen>
  );
}

export function NewClubScreen(): ReactElement {
  return <ClubFormScreen />;
}

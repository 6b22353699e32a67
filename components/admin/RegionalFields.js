import { getAllCountries, getCountry } from 'countries-and-timezones';
import { useController } from 'react-hook-form';
import { formatNumber } from '../../domain/common/formatting.js';
import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import { SearchableOptionSheet } from '../forms/SearchableOptionSheet.js';
import { Card, listOptions, OptionField, PickerField, useOpenSheet } from '../ui/index.js';

const NUMBER_FORMAT_LOCALES = ['en-GB', 'en-IN', 'de-DE', 'fr-FR'];
const SAMPLE_NUMBER = 1234567.89;

export const formatSampleNumber = (locale) => formatNumber(SAMPLE_NUMBER, locale);

/** Returns one option per distinct number format, preferring currentLocale. */
function listLocaleOptions(currentLocale) {
  const options = [currentLocale, ...NUMBER_FORMAT_LOCALES].map((value) => ({
    value,
    label: formatSampleNumber(value),
  }));
  return options.filter((option) => option === options.find(({ label }) => label === option.label));
}

function getDefaultTimeZone({ timezones }) {
  const deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return timezones.includes(deviceTimeZone) ? deviceTimeZone : timezones[0];
}

/** The company's country, which also suggests its time zone and number format. */
export function RegionalFields({ form }) {
  const openSheet = useOpenSheet();
  const { field, fieldState } = useController({ control: form.control, name: 'phoneCountry' });
  const { value: countryCode, onChange: setCountryCode } = field;
  const locale = useController({ control: form.control, name: 'locale' }).field.value;
  const country = getCountry(countryCode);
  const timeZoneOptions = country?.timezones.map((value) => ({ value, label: value.replaceAll('_', ' ') }));

  async function changeCountry() {
    const options = Object.values(getAllCountries())
      .map(({ id, name }) => ({ value: id, label: name }))
      .sort((first, second) => (first.label < second.label ? -1 : 1));
    const option = await openSheet(SearchableOptionSheet, { title: 'Country', options });
    if (!option || option.value === countryCode) return;
    setCountryCode(option.value);
    form.setValue('timeZone', getDefaultTimeZone(getCountry(option.value)));
    form.setValue('locale', `en-${option.value}`);
  }

  return (
    <Card gap="sm">
      <PickerField
        label="Country"
        valueLabel={country?.name}
        icon="chevron-down"
        errorMessage={fieldState.error?.message}
        onPress={changeCountry}
      />
      {country && <OptionField form={form} name="timeZone" label="Time zone" options={timeZoneOptions} />}
      <OptionField form={form} name="locale" label="Numbers" options={listLocaleOptions(locale)} />
      <OptionField form={form} name="areaUnit" label="Area unit" options={listOptions(AREA_UNIT_LABELS)} />
    </Card>
  );
}

import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { COMPANY_CONFLICT_FIELDS } from '../../components/admin/companyConflictFields.js';
import { ExtraPresetsField } from '../../components/admin/ExtraPresetsField.js';
import { LogoField } from '../../components/admin/LogoField.js';
import { RegionalFields } from '../../components/admin/RegionalFields.js';
import { CheckboxField } from '../../components/forms/CheckboxField.js';
import { createFormResolver } from '../../components/forms/createFormResolver.js';
import {
  Card,
  FormScreen,
  Row,
  SectionHeader,
  TextField,
  useConflictResolution,
  useShowToast,
} from '../../components/ui/index.js';
import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { buildCompanySchema } from '../../domain/company/companySchemas.js';
import { useSession } from '../../hooks/useSession.js';
import { useSaveCompanySettingsMutation, useUploadCompanyLogoMutation } from '../../store/accountApi.js';

function buildInput({ version, ...company }) {
  return {
    ...company,
    pickedLogo: null,
    taxLabel: company.taxLabel ?? '',
    taxRatePct: formatDecimalInput(company.taxRatePct ?? '', company.locale),
    defaultValidityDays: String(company.defaultValidityDays),
    regions: company.regions.join('\n'),
    channels: company.channels.join('\n'),
    leadSources: company.leadSources.join('\n'),
    lossReasons: company.lossReasons.join('\n'),
  };
}

export function CompanySettingsScreen({ navigation }) {
  const showToast = useShowToast();
  // The session refreshes while the form is open, but the input is based on the settings that it opened with.
  const [company] = useState(useSession().company);
  const [uploadLogo] = useUploadCompanyLogoMutation();
  const [writeSettings] = useSaveCompanySettingsMutation();
  const saveSettings = useConflictResolution(
    (change) => writeSettings(change).unwrap(),
    COMPANY_CONFLICT_FIELDS,
  );
  const form = useForm({
    defaultValues: buildInput(company),
    resolver: createFormResolver(buildCompanySchema(company)),
  });

  async function submitSettings({ pickedLogo, ...settings }) {
    const { logoUrl } = pickedLogo ? await uploadLogo(pickedLogo).unwrap() : settings;
    return saveSettings({ record: company, values: { ...settings, logoUrl } });
  }

  function finishEditing() {
    showToast({ message: 'Company saved' });
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Company"
      form={form}
      submitLabel="Save company"
      onSubmit={submitSettings}
      onSaved={finishEditing}
    >
      <SectionHeader title="Letterhead" />
      <Card gap="sm">
        <LogoField form={form} />
        <TextField form={form} name="name" label="Company name" type="name" nextFieldName="address" />
        <TextField form={form} name="address" label="Address" type="multiline" />
        <TextField form={form} name="phone" label="Phone" type="phone" nextFieldName="email" />
        <TextField form={form} name="email" label="Email" type="email" nextFieldName="taxId" />
        <TextField form={form} name="taxId" label="Tax ID" autoCapitalize="characters" autoCorrect={false} />
      </Card>
      <SectionHeader title="Country and units" />
      <RegionalFields form={form} />
      <SectionHeader title="Quotes" />
      <Card gap="sm">
        <TextField form={form} name="defaultValidityDays" label="Valid for" type="integer" unit="days" />
        <Row align="flex-start">
          <TextField form={form} name="taxLabel" label="Tax name" placeholder="GST, VAT…" fill />
          <TextField
            form={form}
            name="taxRatePct"
            label="Tax rate"
            type="decimal"
            unit="%"
            placeholder="No tax row"
            fill
          />
        </Row>
        <CheckboxField
          form={form}
          name="isRoundOffEnabled"
          title="Round to whole amounts"
          subtitle="Adds a round-off row to the amount payable."
        />
        <TextField form={form} name="taxNote" label="Tax note" type="multiline" />
        <TextField form={form} name="quoteTerms" label="Terms" type="multiline" />
        <TextField form={form} name="bankDetails" label="Bank details" type="multiline" />
      </Card>
      <SectionHeader title="Preset items for quotes" />
      <ExtraPresetsField form={form} />
      <SectionHeader title="Choices for leads, one per line" />
      <Card gap="sm">
        <TextField form={form} name="regions" label="Regions" type="multiline" />
        <TextField form={form} name="channels" label="Channels" type="multiline" />
        <TextField form={form} name="leadSources" label="Lead sources" type="multiline" />
        <TextField form={form} name="lossReasons" label="Reasons for losing" type="multiline" />
      </Card>
    </FormScreen>
  );
}

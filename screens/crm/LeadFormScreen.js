import { CompanyListField } from '../../components/crm/CompanyListField.js';
import { LeadPhoneField } from '../../components/crm/LeadPhoneField.js';
import { useLeadForm } from '../../components/crm/useLeadForm.js';
import {
  Card,
  FormScreen,
  listOptions,
  OptionField,
  Row,
  TextField,
  useShowToast,
} from '../../components/ui/index.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { useSession } from '../../hooks/useSession.js';

/** Edits route.params.lead, or creates a lead when there is none. */
export function LeadFormScreen({ navigation, route }) {
  const storedLead = route.params?.lead ?? null;
  const showToast = useShowToast();
  const { company } = useSession();
  const { form, leadId, saveValues } = useLeadForm(storedLead);

  function finishEditing() {
    showToast({ message: 'Lead saved' });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={storedLead ? 'Edit lead' : 'New lead'}
      form={form}
      submitLabel="Save lead"
      onSubmit={saveValues}
      onSaved={finishEditing}
    >
      <Card gap="sm">
        <TextField form={form} name="name" label="Name" type="name" nextFieldName="company" />
        <TextField
          form={form}
          name="company"
          label="Company"
          type="name"
          placeholder="Optional"
          nextFieldName="phone"
        />
        <LeadPhoneField form={form} leadId={leadId} nextFieldName="email" />
        <TextField
          form={form}
          name="email"
          label="Email"
          type="email"
          placeholder="Optional"
          nextFieldName="siteAddress"
        />
        <TextField form={form} name="siteAddress" label="Site address" type="name" placeholder="Optional" />
      </Card>
      <Card gap="sm">
        <Row align="flex-start">
          <OptionField
            form={form}
            name="status"
            label="Status"
            options={listOptions(LEAD_STATUS_LABELS)}
            fill
          />
          <CompanyListField form={form} name="source" label="Source" names={company.leadSources} fill />
        </Row>
        <Row align="flex-start">
          <CompanyListField form={form} name="channel" label="Channel" names={company.channels} fill />
          <CompanyListField form={form} name="region" label="Region" names={company.regions} fill />
        </Row>
      </Card>
    </FormScreen>
  );
}

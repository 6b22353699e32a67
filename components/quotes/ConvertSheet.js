import { useState } from 'react';
import { formatCurrency, joinDetails } from '../../domain/common/formatting.js';
import { generateId } from '../../domain/common/ids.js';
import { PAYMENT_METHOD_LABELS } from '../../domain/orders/payments.js';
import { getRootQuoteId } from '../../domain/quotes/quoteChains.js';
import { useSession } from '../../hooks/useSession.js';
import { useConvertQuoteMutation } from '../../store/orderApi.js';
import { useListQuoteTasksQuery, useSaveTaskMutation } from '../../store/taskApi.js';
import { OrderDetailFields } from '../orders/OrderDetailFields.js';
import { SignatureSheet } from '../orders/SignatureSheet.js';
import {
  Button,
  CheckboxRow,
  FormSheet,
  InsetCard,
  listOptions,
  Notice,
  OptionField,
  Row,
  Text,
  TextField,
  useOpenSheet,
  useShowToast,
} from '../ui/index.js';
import { useConfirmVersion } from './useConfirmVersion.js';
import { useConvertForm } from './useConvertForm.js';

function SignatureField({ quote, signature, onChange }) {
  const openSheet = useOpenSheet();
  const takeSignature = async () => onChange((await openSheet(SignatureSheet, { quote })) ?? null);

  return signature ? (
    <Notice
      tone="success"
      message={`Signed by ${signature.name}`}
      action={{ label: 'Remove', 'aria-label': 'Remove signature', onPress: () => onChange(null) }}
    />
  ) : (
    <Button label="Add the client’s signature" icon="edit-3" variant="outline" onPress={takeSignature} />
  );
}

/** Converts quote, which is approved, and closes with { orderId }. */
export function ConvertSheet({ quote, onClose }) {
  const confirmVersion = useConfirmVersion();
  const showToast = useShowToast();
  const { company, currentDate } = useSession();
  const form = useConvertForm(quote);
  const [advanceId] = useState(() => generateId());
  const [signature, setSignature] = useState(null);
  const [closesFollowUps, setClosesFollowUps] = useState(true);
  const { data: tasks = [] } = useListQuoteTasksQuery(getRootQuoteId(quote));
  const [requestConversion] = useConvertQuoteMutation();
  const [saveTask] = useSaveTaskMutation();

  async function closeFollowUp(task) {
    const { error } = await saveTask({ id: task.id, record: task, values: { done: true } });
    if (error) {
      showToast({ message: `The order is confirmed, but “${task.title}” is still open.`, isError: true });
    }
  }

  /** Another device may have sent a revision since the sheet opened. */
  async function convertQuote(conversion) {
    try {
      return await requestConversion(conversion).unwrap();
    } catch (error) {
      const storedQuote = error.conflict?.storedRecord;
      if (!storedQuote || !(await confirmVersion(storedQuote, 'Order this one'))) throw error;
      return convertQuote({ ...conversion, quote: storedQuote });
    }
  }

  async function confirmOrder({ advance, ...details }) {
    const conversion = { quote, details, advance: advance && { ...advance, id: advanceId }, signature };
    const { orderId, hasIgnoredInput } = await convertQuote(conversion);
    if (hasIgnoredInput) {
      showToast({
        message: 'This order was already confirmed. Check its details and payments.',
        isError: true,
      });
    }
    if (closesFollowUps) tasks.forEach(closeFollowUp);
    onClose({ orderId });
  }

  return (
    <FormSheet
      title="Confirm this order?"
      subtitle={joinDetails(quote.clientName, 'all details are optional')}
      form={form}
      hasUnsavedInput={signature !== null}
      submitLabel="Confirm order"
      onSubmit={confirmOrder}
    >
      <InsetCard>
        <Row accessible justify="space-between" wrap>
          <Text variant="bodyStrong">Amount payable</Text>
          <Text variant="heading">{formatCurrency(quote.amountPayable, quote.currency, company.locale)}</Text>
        </Row>
      </InsetCard>
      <OrderDetailFields form={form} minimumDate={currentDate} />
      <Row align="flex-start">
        <TextField form={form} name="advance.amount" label="Advance" type="decimal" placeholder="None" fill />
        <OptionField
          form={form}
          name="advance.method"
          label="Paid by"
          options={listOptions(PAYMENT_METHOD_LABELS)}
          fill
        />
      </Row>
      <SignatureField quote={quote} signature={signature} onChange={setSignature} />
      {tasks.length > 0 && (
        <CheckboxRow
          title="Close the follow-up"
          subtitle={tasks.map(({ title }) => title).join(', ')}
          isChecked={closesFollowUps}
          onChange={setClosesFollowUps}
        />
      )}
    </FormSheet>
  );
}

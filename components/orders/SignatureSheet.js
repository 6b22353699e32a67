import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { formatPrice, joinDetails } from '../../domain/common/formatting.js';
import { signatureSchema } from '../../domain/orders/signature.js';
import { useSession } from '../../hooks/useSession.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import { Button, FieldError, Sheet, TextField } from '../ui/index.js';
import { isSignatureFull, SignaturePad } from './SignaturePad.js';

const signerSchema = signatureSchema.pick(['name']);

/** The client signs for quote. Closes with { name, strokes }. */
export function SignatureSheet({ quote, onClose }) {
  const { locale } = useSession().company;
  const form = useForm({
    defaultValues: { name: quote.clientName },
    resolver: createFormResolver(signerSchema),
  });
  const [strokes, setStrokes] = useState([]);
  const hasLine = strokes.some(({ points }) => points.length > 2);
  const submitSignature = form.handleSubmit(({ name }) => onClose({ name, strokes }));

  const footer = (
    <>
      <Button
        label="Clear"
        variant="tinted"
        isDisabled={strokes.length === 0}
        onPress={() => setStrokes([])}
      />
      <Button label="Use signature" fill isDisabled={!hasLine} onPress={() => submitSignature()} />
    </>
  );

  return (
    <Sheet
      title="Client’s signature"
      subtitle={joinDetails(
        quote.number,
        `${formatPrice(quote.amountPayable, quote.currency, locale)} payable`,
      )}
      form={form}
      hasUnsavedInput={hasLine}
      footer={footer}
    >
      <SignaturePad strokes={strokes} setStrokes={setStrokes} />
      <FieldError
        message={isSignatureFull(strokes) ? 'The pad is full. Use this signature, or clear it.' : null}
      />
      <TextField form={form} name="name" label="Signed by" type="name" />
    </Sheet>
  );
}

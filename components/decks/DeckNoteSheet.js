import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { deckNoteSchema } from '../../domain/decks/deckSchemas.js';
import { FormSheet, TextField } from '../ui/index.js';

/** Closes with { note }. */
export function DeckNoteSheet({ productName, note, onClose }) {
  const form = useForm({ defaultValues: { note }, resolver: yupResolver(deckNoteSchema) });

  return (
    <FormSheet title={productName} form={form} submitLabel="Done" onSubmit={onClose}>
      <TextField
        form={form}
        name="note"
        label="Note"
        type="multiline"
        placeholder="Where it goes, and why"
        autoFocus
      />
    </FormSheet>
  );
}

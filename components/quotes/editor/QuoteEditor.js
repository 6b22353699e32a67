import { joinDetails } from '../../../domain/formatting.js';
import { calculateQuoteTotals } from '../../../domain/pricing.js';
import {
  ActionBar,
  Button,
  DetailLayout,
  MenuSheet,
  Row,
  ScrollContent,
  TextField,
  useOpenSheet,
} from '../../ui/index.js';
import { PDF_COMMAND_NAMES, QuotePdfButton } from '../QuotePdfButton.js';
import { RevisionNotice } from '../RevisionNotice.js';
import { TotalsCard } from '../TotalsCard.js';
import { TotalSummary } from '../TotalSummary.js';
import { QuoteDetailsCard } from './QuoteDetailsCard.js';
import { QuoteLinesSection } from './QuoteLinesSection.js';
import { useEditorCommands } from './useEditorCommands.js';
import { useQuoteDraft } from './useQuoteDraft.js';

function formatTitle({ draft, savedQuote }) {
  if (savedQuote) return savedQuote.number ?? 'Not numbered yet';
  return draft.rootQuoteId ? 'New revision' : 'New quote';
}

export function QuoteEditor({ initialDraft, isNew }) {
  const openSheet = useOpenSheet();
  const editor = useQuoteDraft({ initialDraft, isNew });
  const { form, draft, savedQuote, hasUnsavedChanges, hasInvalidDiscount } = editor;
  const { commands, pendingName, errorMessage } = useEditorCommands(editor);
  const isSaving = pendingName !== null && !PDF_COMMAND_NAMES.includes(pendingName);
  const totals = calculateQuoteTotals(draft);
  const title = formatTitle(editor);

  function openMenu() {
    const actions = [
      { label: 'Mark sent', icon: 'send', onPress: commands.markSent },
      {
        label: 'Convert to order',
        description: 'Available once the quote is approved',
        icon: 'package',
        isDisabled: true,
      },
      { label: 'Save PDF to files', icon: 'download', onPress: commands.savePdf },
      { label: 'Duplicate for another client', icon: 'copy', onPress: commands.duplicateQuote },
      savedQuote && {
        label: 'Delete draft',
        icon: 'trash-2',
        isDestructive: true,
        onPress: commands.deleteDraft,
      },
    ];
    openSheet(MenuSheet, { title, actions });
  }

  return (
    <DetailLayout
      title={title}
      subtitle={joinDetails('Draft', hasUnsavedChanges && 'unsaved changes')}
      action={{ icon: 'more-horizontal', label: 'More actions', onPress: openMenu }}
    >
      <ScrollContent>
        {draft.rootQuoteId && <RevisionNotice quote={draft} />}
        <QuoteDetailsCard editor={editor} />
        <QuoteLinesSection editor={editor} />
        <TotalsCard
          quote={draft}
          totals={totals}
          hasInvalidDiscount={hasInvalidDiscount}
          discountField={
            <TextField form={form} name="discountPct" label="Overall discount" type="decimal" unit="%" />
          }
        />
      </ScrollContent>
      <ActionBar errorMessage={errorMessage}>
        <TotalSummary totals={totals} currency={draft.currency} hasInvalidDiscount={hasInvalidDiscount} />
        <Row style={{ flexGrow: 1 }}>
          <QuotePdfButton pendingName={pendingName} onPress={commands.sharePdf} />
          <Button label="Save" fill isLoading={isSaving} onPress={commands.saveQuote} />
        </Row>
      </ActionBar>
    </DetailLayout>
  );
}

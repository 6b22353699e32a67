import { joinDetails } from '../../domain/common/formatting.js';
import { calculateQuoteTotals } from '../../domain/quotes/pricing.js';
import {
  ActionBar,
  Button,
  DetailLayout,
  FormSavingContext,
  MenuSheet,
  Row,
  ScrollContent,
  useOpenSheet,
} from '../../components/ui/index.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { AgreePriceSheet } from '../../components/quotes/AgreePriceSheet.js';
import { PDF_COMMAND_NAMES, QuotePdfButton } from '../../components/quotes/QuotePdfButton.js';
import { RevisionNotice } from '../../components/quotes/RevisionNotice.js';
import { TotalsCard } from '../../components/quotes/TotalsCard.js';
import { TotalSummary } from '../../components/quotes/TotalSummary.js';
import { DraftChangeCards } from '../../components/quotes/editor/DraftChangeCards.js';
import { OverallDiscountField } from '../../components/quotes/editor/OverallDiscountField.js';
import { QuoteDetailsCard, QuoteNoteCard } from '../../components/quotes/editor/QuoteDetailsCard.js';
import { QuoteLinesSection } from '../../components/quotes/editor/QuoteLinesSection.js';
import { useEditorCommands } from '../../components/quotes/editor/useEditorCommands.js';
import { useQuoteDraft } from '../../components/quotes/editor/useQuoteDraft.js';
import { useRepeatDraft } from '../../components/quotes/editor/useRepeatDraft.js';
import { useRepricing } from '../../components/quotes/editor/useRepricing.js';

const CLOSING_COMMAND_NAMES = ['acceptQuote', 'deleteDraft'];

function formatTitle({ draft, savedQuote }) {
  if (savedQuote) return savedQuote.number ?? 'Not numbered yet';
  return draft.rootQuoteId ? 'New revision' : 'New quote';
}

export function QuoteEditorScreen({ initialDraft, isNew }) {
  const openSheet = useOpenSheet();
  const editor = useQuoteDraft({ initialDraft, isNew });
  const { form, draft, savedQuote, hasUnsavedChanges, hasInvalidDiscount, updateDraft } = editor;
  const repricing = useRepricing(editor);
  const changePriceList = useStableCallback(repricing.changePriceList);
  const repeatDraft = useRepeatDraft(editor);
  const { commands, pendingName, errorMessage } = useEditorCommands({
    editor,
    confirmPrices: repricing.confirmPrices,
  });
  const isSaving = pendingName !== null && !PDF_COMMAND_NAMES.includes(pendingName);
  // The editor closes after these commands, which would lose the input of a sheet that was opened meanwhile.
  const isReadOnly = editor.isSending || CLOSING_COMMAND_NAMES.includes(pendingName);
  const totals = calculateQuoteTotals(draft);
  const title = formatTitle(editor);
  const hasEditableLines = draft.lines.length > 0 && !isReadOnly;

  async function agreePrice() {
    const result = await openSheet(AgreePriceSheet, { quote: draft });
    if (result) updateDraft({ discountPct: result.discountPct });
  }

  function openMenu() {
    const actions = [
      { label: 'Mark sent', icon: 'send', onPress: commands.markSent },
      {
        label: 'Client accepted',
        description: 'Locks and approves this quote, ready to order',
        icon: 'thumbs-up',
        onPress: commands.acceptQuote,
      },
      {
        label: 'Convert to order',
        description: 'Available once the quote is approved',
        icon: 'package',
        isDisabled: true,
      },
      { label: 'Save PDF to files', icon: 'download', onPress: commands.savePdf },
      hasEditableLines && { label: 'Repeat for more homes', icon: 'layers', onPress: repeatDraft },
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
      <FormSavingContext value={isReadOnly}>
        <ScrollContent form={form}>
          {draft.rootQuoteId && <RevisionNotice quote={draft} />}
          <DraftChangeCards editor={editor} repricing={repricing} />
          <QuoteDetailsCard
            form={form}
            isRevision={draft.rootQuoteId !== null}
            updateDraft={updateDraft}
            onChangePriceList={changePriceList}
          />
          <QuoteLinesSection editor={editor} />
          <TotalsCard
            quote={draft}
            totals={totals}
            hasInvalidDiscount={hasInvalidDiscount}
            discountField={<OverallDiscountField editor={editor} />}
          />
          <QuoteNoteCard form={form} />
        </ScrollContent>
      </FormSavingContext>
      <ActionBar errorMessage={errorMessage}>
        <TotalSummary
          quote={draft}
          totals={totals}
          hasInvalidDiscount={hasInvalidDiscount}
          onPress={hasEditableLines ? agreePrice : undefined}
        />
        <Row style={{ flexGrow: 1 }}>
          <QuotePdfButton pendingName={pendingName} onPress={commands.sharePdf} />
          <Button label="Save" fill isLoading={isSaving} onPress={commands.saveQuote} />
        </Row>
      </ActionBar>
    </DetailLayout>
  );
}

import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '../../../domain/formatting.js';
import { calculateQuoteTotals } from '../../../domain/pricing.js';
import {
  ActionBar,
  Button,
  DetailLayout,
  MenuSheet,
  ScrollContent,
  TextField,
  useDiscardGuard,
  useOpenSheet,
} from '../../ui/index.js';
import { TotalsCard } from '../TotalsCard.js';
import { TotalSummary } from '../TotalSummary.js';
import { QuoteDetailsCard } from './QuoteDetailsCard.js';
import { QuoteLinesSection } from './QuoteLinesSection.js';
import { useEditorCommands } from './useEditorCommands.js';
import { useQuoteDraft } from './useQuoteDraft.js';

export function QuoteEditor({ initialDraft, isNew }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const editor = useQuoteDraft({ initialDraft, isNew });
  const { form, draft, savedQuote, hasUnsavedChanges } = editor;
  const disableDiscardGuard = useDiscardGuard(hasUnsavedChanges);
  const { commands, pendingName, errorMessage } = useEditorCommands({ editor, onReload: reloadQuote });
  const totals = calculateQuoteTotals(draft);
  const title = savedQuote?.number ?? 'New quote';

  function reloadQuote() {
    disableDiscardGuard();
    navigation.replace('Quote', { quoteId: draft.id });
  }

  function openMenu() {
    openSheet(MenuSheet, {
      title,
      actions: [{ label: 'Save PDF to files', icon: 'download', onPress: commands.savePdf }],
    });
  }

  return (
    <DetailLayout
      title={title}
      subtitle={joinDetails('Draft', hasUnsavedChanges && 'unsaved changes')}
      action={{ icon: 'more-horizontal', label: 'More actions', onPress: openMenu }}
    >
      <ScrollContent>
        <QuoteDetailsCard editor={editor} />
        <QuoteLinesSection editor={editor} />
        <TotalsCard
          quote={draft}
          totals={totals}
          discountField={
            <TextField form={form} name="discountPct" label="Overall discount" type="decimal" unit="%" />
          }
        />
      </ScrollContent>
      <ActionBar errorMessage={errorMessage}>
        <TotalSummary totals={totals} currency={draft.currency} />
        <Button
          label="PDF"
          aria-label="Generate PDF"
          icon="file-text"
          variant="tinted"
          fill
          isLoading={['sharePdf', 'savePdf'].includes(pendingName)}
          onPress={commands.sharePdf}
        />
        <Button label="Save" fill isLoading={pendingName === 'saveQuote'} onPress={commands.saveQuote} />
      </ActionBar>
    </DetailLayout>
  );
}

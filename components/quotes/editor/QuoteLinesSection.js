import { formatCount } from '../../../domain/common/formatting.js';
import { Card, EmptyState, SectionHeader } from '../../ui/index.js';
import { QuoteLineList } from '../QuoteLineList.js';
import { useLineActions } from './useLineActions.js';

export function QuoteLinesSection({ editor }) {
  const { lines, currency } = editor.draft;
  const { addProducts, editLine } = useLineActions(editor);
  const addAction = { label: 'Add product', icon: 'plus', onPress: addProducts };

  if (lines.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="grid"
          title="No products yet"
          message="Add a tile and enter its area. Boxes are worked out for you."
          action={addAction}
          isCompact
        />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader title={formatCount(lines.length, 'product')} action={addAction} />
      <QuoteLineList lines={lines} currency={currency} onPressLine={editLine} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../domain/common/formatting.js';
import { useGetQuoteSummaryQuery } from '../../store/quoteApi.js';
import { Notice } from '../ui/index.js';

/** Links a revision to the first quote of its chain. */
export function RevisionNotice({ quote: { rootQuoteId, lines } }) {
  const navigation = useNavigation();
  const rootNumber = useGetQuoteSummaryQuery(rootQuoteId).data?.number ?? 'an earlier quote';
  const changedCount = lines.filter((line) => line.previousUnitPrice !== null).length;
  const changeSummary =
    changedCount > 0 ? ` ${formatCount(changedCount, 'price has', 'prices have')} changed.` : '';

  return (
    <Notice
      tone="info"
      message={`Revision of ${rootNumber}.${changeSummary}`}
      action={{ label: 'View', onPress: () => navigation.push('Quote', { quoteId: rootQuoteId }) }}
    />
  );
}

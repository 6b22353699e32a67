import { useNavigation } from '@react-navigation/native';
import { formatCurrency } from '../../../domain/common/formatting.js';
import { useSession } from '../../../hooks/useSession.js';
import { Notice } from '../../ui/index.js';

export function formatNewerVersion({ number, amountPayable, currency }, locale) {
  return `${number ?? 'a revision'} (${formatCurrency(amountPayable, currency, locale)})`;
}

/** Links a superseded quote to the newest sent version of its chain. */
export function NewerVersionNotice({ supersededBy }) {
  const navigation = useNavigation();
  const { locale } = useSession().company;

  return (
    <Notice
      tone="warning"
      message={`Superseded by ${formatNewerVersion(supersededBy, locale)}.`}
      action={{
        label: 'View',
        'aria-label': 'View the newer version',
        onPress: () => navigation.push('Quote', { quoteId: supersededBy.id }),
      }}
    />
  );
}

import { matchesSearchText } from '../../domain/common/searchTokens.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { EmptyState, FULL_LIST_HEIGHT, List, ListRow, SearchField, Sheet } from '../ui/index.js';

/** For more options, each { value, label, description }, than fit a screen. Closes with the chosen option. */
export function SearchableOptionSheet({ title, options, onClose }) {
  const { searchText, fieldProps } = useSearchText();

  return (
    <Sheet
      title={title}
      listHeight={FULL_LIST_HEIGHT}
      toolbar={<SearchField label="Search" placeholder="Search" {...fieldProps} />}
    >
      <List
        items={options.filter(({ label }) => matchesSearchText([label], searchText))}
        keyExtractor={({ value }) => String(value)}
        renderItem={(option) => (
          <ListRow title={option.label} subtitle={option.description} onPress={() => onClose(option)} />
        )}
        isInSheet
        emptyState={
          <EmptyState icon="search" title="Nothing matches" message="Try another name." isCompact />
        }
      />
    </Sheet>
  );
}

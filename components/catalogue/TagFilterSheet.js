import { toggleValue } from '../../domain/common/arrays.js';
import { TAG_GROUPS } from '../../domain/catalogue/tags.js';
import { formatCount } from '../../domain/common/formatting.js';
import { Chip, Column, EmptyState, Row, SectionHeader, Sheet } from '../ui/index.js';
import { useLiveFilters } from './useLiveFilters.js';

// Tags are free text, so an import can add any number. Typed search finds the rest.
const MAX_OTHER_TAG_COUNT = 40;
const KNOWN_TAGS = TAG_GROUPS.flatMap(({ tags }) => tags);

function groupOptions(options, selectedValues) {
  const knownGroups = TAG_GROUPS.map(({ label, tags }) => ({
    label,
    options: tags.flatMap((tag) => options.filter(({ value }) => value === tag)),
  }));
  const otherOptions = options
    .filter(({ value }) => !KNOWN_TAGS.includes(value))
    .sort((first, second) => second.count - first.count)
    .filter(({ value }, index) => index < MAX_OTHER_TAG_COUNT || selectedValues.includes(value));
  const otherGroup = { label: 'Other', options: options.filter((option) => otherOptions.includes(option)) };
  return [...knownGroups, otherGroup].filter((group) => group.options.length > 0);
}

/** Selects tags by use, look and body. filterProps go to useLiveFilters. */
export function TagFilterSheet({ title, ...filterProps }) {
  const { options, selectedValues, selectValues, footer } = useLiveFilters(filterProps);

  const renderOption = ({ value, count }) => (
    <Chip
      key={value}
      role="checkbox"
      aria-checked={selectedValues.includes(value)}
      aria-label={`${value}, ${formatCount(count, 'product')}`}
      label={`${value} ${count}`}
      isSelected={selectedValues.includes(value)}
      onPress={() => selectValues(toggleValue(selectedValues, value))}
    />
  );

  return (
    <Sheet title={title} subtitle="Tiles with every tag you choose" footer={footer}>
      {options.length === 0 && (
        <EmptyState icon="tag" title="No tags yet" message="An admin adds them to products." isCompact />
      )}
      {groupOptions(options, selectedValues).map((group) => (
        <Column key={group.label}>
          <SectionHeader title={group.label} />
          <Row wrap style={{ rowGap: 0 }}>
            {group.options.map(renderOption)}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}

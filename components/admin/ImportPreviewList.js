import { useState } from 'react';
import { formatCount } from '../../domain/common/formatting.js';
import {
  Card,
  ChipBar,
  ChipTabs,
  Column,
  EmptyState,
  IconTile,
  List,
  ListItem,
  Notice,
  Row,
  SecondaryText,
  Text,
} from '../ui/index.js';

const TAB_LABELS = { errors: 'Errors', warnings: 'Warnings', added: 'New', changed: 'Changed' };
const TAB_ICONS = {
  errors: { icon: 'alert-circle', tone: 'error' },
  warnings: { icon: 'alert-triangle', tone: 'warning' },
  added: { icon: 'plus', tone: 'success' },
  changed: { icon: 'edit-2', tone: 'info' },
};

/** The rows of an import preview by kind, below optionsCard. It opens on the first kind that has any. */
export function ImportPreviewList({ preview: { changes, unchangedCount, errors, warnings }, optionsCard }) {
  const [chosenTab, setChosenTab] = useState(null);
  const entriesByTab = {
    errors,
    warnings,
    added: changes.filter(({ isNew }) => isNew),
    changed: changes.filter(({ isNew }) => !isNew),
  };
  const countsByTab = Object.fromEntries(
    Object.entries(entriesByTab).map(([name, entries]) => [name, entries.length]),
  );
  const tabName = chosenTab ?? Object.keys(TAB_LABELS).find((name) => countsByTab[name] > 0) ?? 'added';

  const renderEntry = ({ row, name, summary, message }) => (
    <Card accessible>
      <Row gap="md">
        <IconTile {...TAB_ICONS[tabName]} size={32} />
        <Column fill>
          <Text variant="detailStrong">
            {row === null ? 'This file' : `Row ${row}`}
            {name && ` · ${name}`}
          </Text>
          <SecondaryText>{message ?? summary}</SecondaryText>
        </Column>
      </Row>
    </Card>
  );

  const header = (
    <>
      <ListItem gap="none">
        <Column gap="sm">
          {optionsCard}
          {errors.length > 0 && changes.length > 0 && (
            <Notice
              tone="warning"
              message="Rows with errors are left out. Fix them and import the file again."
            />
          )}
          {unchangedCount > 0 && (
            <Notice
              tone="neutral"
              message={`${formatCount(unchangedCount, 'row is', 'rows are')} already up to date.`}
            />
          )}
        </Column>
      </ListItem>
      <ChipBar>
        <ChipTabs
          labelsByValue={TAB_LABELS}
          countsByValue={countsByTab}
          value={tabName}
          onChange={setChosenTab}
        />
      </ChipBar>
    </>
  );

  return (
    <List
      items={entriesByTab[tabName]}
      keyExtractor={(entry, index) => `${tabName}-${index}`}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      gap="sm"
      topGap="md"
      emptyState={
        <EmptyState icon="check" title="None" message="This file has no rows of this kind." isCompact />
      }
    />
  );
}

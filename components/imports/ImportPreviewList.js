import { useState } from 'react';
import { pickFields } from '../../domain/common/changes.js';
import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import {
  Button,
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

const TAB_LABELS = {
  questions: 'To check',
  errors: 'Errors',
  warnings: 'Warnings',
  duplicates: 'Duplicates',
  added: 'New',
  changed: 'Changed',
};
const ANSWER_LABELS = {
  match: { rejection: 'New product', acceptance: 'Same product' },
  price: { rejection: 'Keep old price', acceptance: 'Use new price' },
};
const TAB_ICONS = {
  questions: { icon: 'help-circle', tone: 'warning' },
  duplicates: { icon: 'copy', tone: 'warning' },
  errors: { icon: 'alert-circle', tone: 'error' },
  warnings: { icon: 'alert-triangle', tone: 'warning' },
  added: { icon: 'plus', tone: 'success' },
  changed: { icon: 'edit-2', tone: 'info' },
};

/** Answers questions, which are all of one kind. */
function AnswerButtons({ questions, labelPrefix = '', onAnswer }) {
  const { rejection, acceptance } = ANSWER_LABELS[questions[0].kind];
  const answerAll = (isAccepted) => onAnswer(questions.map(({ code, kind }) => ({ code, kind, isAccepted })));

  return (
    <Row wrap>
      <Button label={labelPrefix + rejection} variant="outline" fill onPress={() => answerAll(false)} />
      <Button label={labelPrefix + acceptance} variant="outline" fill onPress={() => answerAll(true)} />
    </Row>
  );
}

function QuestionsSummary({ questions, onAnswer }) {
  const questionGroups = Object.keys(ANSWER_LABELS)
    .map((kind) => questions.filter((question) => question.kind === kind))
    .filter((group) => group.length > 1);

  return (
    <>
      <Notice
        tone="warning"
        message={`${formatCount(questions.length, 'row is', 'rows are')} left out until you answer.`}
      />
      {questionGroups.map((group) => (
        <AnswerButtons key={group[0].kind} questions={group} labelPrefix="All: " onAnswer={onAnswer} />
      ))}
    </>
  );
}

/**
 * The rows of an import preview below optionsCard, with a tab for each kind that has any.
 * onAnswer receives a list of { code, kind, isAccepted } for the preview's questions.
 */
export function ImportPreviewList({
  preview: { changes, unchangedCount, errors, warnings, questions = [] },
  optionsCard,
  onAnswer,
}) {
  const [chosenTab, setChosenTab] = useState(null);
  const entriesByTab = {
    errors,
    warnings,
    questions,
    duplicates: changes.filter(({ isDuplicate }) => isDuplicate),
    added: changes.filter(({ isNew, isDuplicate }) => isNew && !isDuplicate),
    changed: changes.filter(({ isNew }) => !isNew),
  };
  const countsByTab = Object.fromEntries(
    Object.entries(entriesByTab).map(([name, entries]) => [name, entries.length]),
  );
  const tabNames = Object.keys(TAB_LABELS).filter((name) => countsByTab[name] > 0);
  const tabName = tabNames.includes(chosenTab) ? chosenTab : tabNames[0];

  const renderEntry = ({ row, sheetName, name, summary, message, code, kind }) => (
    <Card>
      <Row accessible gap="md">
        <IconTile {...TAB_ICONS[tabName]} size={32} />
        <Column fill>
          <Text variant="detailStrong">
            {joinDetails(row === null ? 'This file' : `Row ${row}`, sheetName, name)}
          </Text>
          <SecondaryText>{message ?? summary}</SecondaryText>
        </Column>
      </Row>
      {tabName === 'questions' && <AnswerButtons questions={[{ code, kind }]} onAnswer={onAnswer} />}
    </Card>
  );

  const header = (
    <>
      <ListItem gap="none">
        <Column gap="sm">
          {optionsCard}
          {questions.length > 0 && <QuestionsSummary questions={questions} onAnswer={onAnswer} />}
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
          labelsByValue={pickFields(TAB_LABELS, tabNames)}
          countsByValue={countsByTab}
          value={tabName}
          onChange={setChosenTab}
        />
      </ChipBar>
    </>
  );

  return (
    <List
      items={entriesByTab[tabName] ?? []}
      keyExtractor={(entry, index) => `${tabName}-${index}`}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      gap="sm"
      topGap="md"
      emptyState={
        <EmptyState
          icon="check"
          title="Nothing to import"
          message="This file has no new or changed rows."
          isCompact
        />
      }
    />
  );
}

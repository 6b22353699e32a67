import { useMemo } from 'react';
import { listDraftIssues } from '../../../domain/quotes/draftIssues.js';
import { buildDraftUpdates, listUpdateMessages } from '../../../domain/quotes/draftUpdates.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { useSession } from '../../../hooks/useSession.js';
import { Button, Card, IconTile, Notice, Row, Text } from '../../ui/index.js';
import { ChangeList } from './ChangeList.js';

const MISSING_NAME_MESSAGE =
  'This quote will print without your company’s name. A super admin can add it under More.';

function ChangeCard({ title, messages, children }) {
  if (messages.length === 0) return null;

  return (
    <Card gap="sm">
      <Row>
        <IconTile icon="alert-triangle" tone="warning" size={32} />
        <Text role="alert" variant="bodyStrong" fill>
          {title}
        </Text>
      </Row>
      <ChangeList messages={messages} />
      <Row wrap>{children}</Row>
    </Card>
  );
}

/** What has changed since the draft was written, each with its update. repricing is the result of useRepricing. */
export function DraftChangeCards({ editor: { draft, updateDraft }, repricing }) {
  const { user, company, currentDate } = useSession();
  const productsById = useProductsById();
  const issues = useMemo(() => {
    const loadedLines = draft.lines.filter(({ productId }) => productsById.has(productId));
    return listDraftIssues(
      { ...draft, lines: loadedLines },
      { productsById, company, role: user.role, currentDate },
    );
  }, [draft, productsById, company, user, currentDate]);

  return (
    <>
      <Notice tone="warning" message={issues.find(({ type }) => type === 'validity')?.userMessage} />
      {company.name === '' && <Notice tone="warning" message={MISSING_NAME_MESSAGE} />}
      <ChangeCard
        title="Update before sharing"
        messages={listUpdateMessages(draft, issues, { productsById, company })}
      >
        <Button
          label="Update quote"
          variant="outline"
          fill
          onPress={() => updateDraft(buildDraftUpdates(draft, issues, { productsById, company }))}
        />
      </ChangeCard>
      <ChangeCard title="Prices have changed" messages={repricing.messages}>
        {repricing.canKeepPrices && (
          <Button label="Keep quoted prices" variant="outline" fill onPress={repricing.keepPrices} />
        )}
        <Button label="Update prices" variant="outline" fill onPress={repricing.updatePrices} />
      </ChangeCard>
    </>
  );
}

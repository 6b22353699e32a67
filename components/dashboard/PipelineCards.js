import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { Card, Column, ProgressBar, QueryBoundary, Row, SecondaryText, Text } from '../ui/index.js';

const OPEN_STATUS_LABELS = { sent: 'Awaiting a reply', approved: 'Approved, no order yet' };

function PipelineCard({ title, caption, query, children }) {
  return (
    <Card>
      <Row>
        <Text role="heading" variant="bodyStrong" fill>
          {title}
        </Text>
        <SecondaryText>{caption}</SecondaryText>
      </Row>
      <QueryBoundary query={query} isCompact>
        {children}
      </QueryBoundary>
    </Card>
  );
}

export function OpenQuotesCard({ pipelineQuery, period }) {
  return (
    <PipelineCard title="Open quotes" caption="Today" query={pipelineQuery}>
      {({ openQuotes }) => (
        <>
          <Row accessible align="baseline" wrap>
            <Text variant="heading">{period.formatExactAmount(openQuotes.value)}</Text>
            <SecondaryText>{`of tiles in ${formatCount(openQuotes.count, 'quote')}`}</SecondaryText>
          </Row>
          {Object.entries(OPEN_STATUS_LABELS).map(([status, label]) => (
            <Row key={status} accessible>
              <Text variant="detail" fill>{`${label} · ${openQuotes[status].count}`}</Text>
              <Text variant="detailStrong">{period.formatExactAmount(openQuotes[status].value)}</Text>
            </Row>
          ))}
        </>
      )}
    </PipelineCard>
  );
}

const countLosses = ({ leadCount, quoteCount }) => leadCount + quoteCount;

function LossRow({ loss, maxCount, period }) {
  const { reason, leadCount, quoteCount, value } = loss;

  return (
    <Column accessible gap="xs">
      <Row>
        <Text variant="detail" fill>
          {reason}
        </Text>
        {quoteCount > 0 && <Text variant="detailStrong">{period.formatAmount(value)}</Text>}
      </Row>
      <ProgressBar fraction={countLosses(loss) / maxCount} />
      <SecondaryText variant="caption">
        {joinDetails(
          leadCount > 0 && formatCount(leadCount, 'lead'),
          quoteCount > 0 && formatCount(quoteCount, 'quote'),
        )}
      </SecondaryText>
    </Column>
  );
}

export function LossesCard({ pipelineQuery, period }) {
  function renderLosses({ losses }) {
    if (losses.length === 0) return <SecondaryText>No lead was lost and no quote rejected.</SecondaryText>;
    const maxCount = Math.max(...losses.map(countLosses));
    return losses.map((loss) => (
      <LossRow key={loss.reason} loss={loss} maxCount={maxCount} period={period} />
    ));
  }

  return (
    <PipelineCard title="Why we lose" caption={period.label} query={pipelineQuery}>
      {renderLosses}
    </PipelineCard>
  );
}

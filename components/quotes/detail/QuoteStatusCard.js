import { hasOrderOnOtherVersion } from '../../../domain/quotes/quoteChains.js';
import { Button, Card, Divider, Notice, Row, SecondaryText } from '../../ui/index.js';
import { ClientSummary } from '../ClientSummary.js';
import { QuoteStatusBadge } from '../QuoteStatusBadge.js';
import { StatusTimeline } from './StatusTimeline.js';

export function QuoteStatusCard({ quote, status, isOwner, isAccepting, onAccept, onReject }) {
  const isOtherVersionOrdered = hasOrderOnOtherVersion(quote);

  return (
    <Card>
      <ClientSummary record={quote} badge={<QuoteStatusBadge quote={quote} canceledLabel="Cancelled" />} />
      <Divider />
      <StatusTimeline quote={quote} status={status} />
      <Notice tone="neutral" message={quote.rejectionReason} />
      {isOtherVersionOrdered && (
        <Notice
          tone="neutral"
          message={`Another version of this quote became order ${quote.confirmedOrderNumber}.`}
        />
      )}
      {isOwner && status === 'sent' && !isOtherVersionOrdered && (
        <>
          <Button
            label="Client accepted"
            icon="thumbs-up"
            variant="tinted"
            isLoading={isAccepting}
            onPress={onAccept}
          />
          <Row wrap>
            <Button label="Mark rejected" variant="outline" fill onPress={onReject} />
            <Button label="Convert to order" variant="outline" fill isDisabled />
          </Row>
          <SecondaryText align="center">Convert is available once the quote is approved.</SecondaryText>
        </>
      )}
    </Card>
  );
}

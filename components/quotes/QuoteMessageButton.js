import { buildWhatsAppUrl } from '../../domain/crm/leads.js';
import { formatQuoteMessage } from '../../domain/quotes/quoteMessage.js';
import { useSession } from '../../hooks/useSession.js';
import { useContactClient } from '../crm/useContactClient.js';
import { Button } from '../ui/index.js';

/** Opens WhatsApp with a message about a sent quote. If the client has no phone number, WhatsApp asks for the chat. */
export function QuoteMessageButton({ quote }) {
  const session = useSession();
  const contact = useContactClient();
  const buildUrl = ({ phone }) => buildWhatsAppUrl(phone, formatQuoteMessage(quote, session));

  return (
    <Button
      label="Message on WhatsApp"
      icon="message-circle"
      variant="outline"
      isLoading={contact.isPending}
      onPress={() => contact.run(quote.leadId, buildUrl)}
    />
  );
}

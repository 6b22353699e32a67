import { buildWhatsAppUrl } from '../../domain/crm/leads.js';
import { formatQuoteMessage } from '../../domain/quotes/quoteMessage.js';
import { useSession } from '../../hooks/useSession.js';
import { useContactClient } from '../crm/useContactClient.js';
import { Button } from '../ui/index.js';

/** messageClient() opens WhatsApp with a message about a sent quote. Without a phone number, WhatsApp asks for the chat. */
export function useQuoteMessage(quote) {
  const session = useSession();
  const contact = useContactClient();
  const buildUrl = ({ phone }) => buildWhatsAppUrl(phone, formatQuoteMessage(quote, session));

  return { messageClient: () => contact.run(quote.leadId, buildUrl), isPending: contact.isPending };
}

export function QuoteMessageButton({ quote }) {
  const { messageClient, isPending } = useQuoteMessage(quote);

  return (
    <Button
      label="Message on WhatsApp"
      icon="message-circle"
      variant="outline"
      isLoading={isPending}
      onPress={messageClient}
    />
  );
}

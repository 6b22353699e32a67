import { useContext } from 'react';
import { Linking } from 'react-native';
import { UserError } from '../../domain/common/UserError.js';
import { buildWhatsAppUrl } from '../../domain/crm/leads.js';
import { formatQuoteMessage } from '../../domain/quotes/quoteMessage.js';
import { useSession } from '../../hooks/useSession.js';
import { useLazyGetClientQuery } from '../../store/quoteApi.js';
import { Button, ScreenOpenContext, useToastAction } from '../ui/index.js';

/** Opens WhatsApp with a message about a sent quote. If the client has no phone number, WhatsApp asks for the chat. */
export function QuoteMessageButton({ quote }) {
  const session = useSession();
  const isScreenOpen = useContext(ScreenOpenContext);
  const [getClient] = useLazyGetClientQuery();

  const messaging = useToastAction(async () => {
    const { phone } = await getClient(quote.leadId).unwrap();
    if (!isScreenOpen()) return;
    await Linking.openURL(buildWhatsAppUrl(phone, formatQuoteMessage(quote, session))).catch((error) => {
      throw new UserError(
        `Linking.openURL failed: ${error.message}`,
        'No app on this phone opened this link.',
      );
    });
  });

  return (
    <Button
      label="Message on WhatsApp"
      icon="message-circle"
      variant="outline"
      isLoading={messaging.isPending}
      onPress={messaging.run}
    />
  );
}

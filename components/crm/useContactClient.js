import { useContext } from 'react';
import { Linking } from 'react-native';
import { UserError } from '../../domain/common/UserError.js';
import { useLazyGetClientQuery } from '../../store/quoteApi.js';
import { ScreenOpenContext, useToastAction } from '../ui/index.js';

/** Returns an action whose run(leadId, buildUrl) reads the current lead and opens buildUrl(lead), which may be null. */
export function useContactClient() {
  const isScreenOpen = useContext(ScreenOpenContext);
  const [getClient] = useLazyGetClientQuery();

  return useToastAction(async (leadId, buildUrl) => {
    const lead = await getClient(leadId).unwrap();
    const url = buildUrl(lead);
    if (!url) throw new UserError(`Lead ${leadId} has no phone`, `${lead.name} has no phone number.`);
    if (!isScreenOpen()) return;
    await Linking.openURL(url).catch((error) => {
      throw new UserError(
        `Linking.openURL failed: ${error.message}`,
        'No app on this phone opened this link.',
      );
    });
  });
}

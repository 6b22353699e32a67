import { useContext } from 'react';
import { UserError } from '../../domain/common/UserError.js';
import { useLazyGetClientQuery } from '../../store/quoteApi.js';
import { ScreenOpenContext, useToastAction } from '../ui/index.js';
import { openExternalUrl } from './openExternalUrl.js';

/** Returns an action whose run(leadId, buildUrl) reads the current lead and opens buildUrl(lead), which may be null. */
export function useContactClient() {
  const isScreenOpen = useContext(ScreenOpenContext);
  const [getClient] = useLazyGetClientQuery();

  return useToastAction(async (leadId, buildUrl) => {
    const lead = await getClient(leadId).unwrap();
    const url = buildUrl(lead);
    if (!url) throw new UserError(`Lead ${leadId} has no phone`, `${lead.name} has no phone number.`);
    if (isScreenOpen()) await openExternalUrl(url);
  });
}

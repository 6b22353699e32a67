import { millisecondsInHour } from 'date-fns/constants';
import { doc, limit, orderBy, where } from 'firebase/firestore/lite';
import { filterByOwner, listRecords } from './records.js';

async function listOtherContactTimes(firestore, { id, leadId, ownerId }) {
  const activities = await listRecords(
    firestore,
    'Activity',
    ...filterByOwner(ownerId),
    where('leadId', '==', leadId),
    where('at', '<=', new Date(Date.now())),
    orderBy('at', 'desc'),
    // One of the two may be the activity that is being written.
    limit(2),
  );
  return activities.filter((activity) => activity.id !== id).map(({ at }) => at);
}

/**
 * Adds to batch the lead's lastContactAt as it is after activity is written. activity.at is
 * null for a deletion. An activity from the last hour is taken to be the latest, which saves a round trip.
 */
export async function addLastContactWrite(firestore, batch, activity) {
  const ownTimes = activity.at !== null && activity.at <= Date.now() ? [activity.at] : [];
  const isRecent = ownTimes.some((at) => Date.now() - at < millisecondsInHour);
  const contactTimes = isRecent
    ? ownTimes
    : [...ownTimes, ...(await listOtherContactTimes(firestore, activity))];
  const lastContactAt = contactTimes.length > 0 ? new Date(Math.max(...contactTimes)) : null;
  batch.update(doc(firestore, 'Lead', activity.leadId), { lastContactAt });
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useListFutureTasksQuery } from '../store/taskApi.js';
import { useServices } from './useServices.js';

function buildReminder({ id, title, leadName, leadId, dueAt }) {
  return { id, title, body: leadName, time: dueAt, leadId };
}

/** Keeps the phone's reminders equal to the user's future tasks, and opens the lead of a tapped one. */
export function useTaskReminders() {
  const navigation = useNavigation();
  const { device, reportError } = useServices();
  const { reminders } = device;
  const { data: tasks, fulfilledTimeStamp } = useListFutureTasksQuery();
  const [tappedReminder, setTappedReminder] = useState(null);

  // fulfilledTimeStamp also reschedules unchanged tasks, in case permission has been granted since.
  useEffect(() => {
    if (tasks) reminders.replaceAll(tasks.map(buildReminder)).catch(reportError);
  }, [reminders, reportError, tasks, fulfilledTimeStamp]);

  const openLead = useEffectEvent((leadId) => {
    const leadRoute = { screen: 'LeadDetail', params: { leadId }, initial: false };
    navigation.navigate('Tabs', { screen: 'CrmTab', params: leadRoute }, { pop: true });
  });

  // A tap that launched the app arrives while the navigators mount, when navigate() has no effect.
  // Passing it through state defers it by one render.
  useEffect(() => reminders.subscribeToTaps((leadId) => setTappedReminder({ leadId })), [reminders]);
  useEffect(() => {
    if (tappedReminder) openLead(tappedReminder.leadId);
  }, [tappedReminder]);
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useListFutureTasksQuery } from '../store/taskApi.js';
import { useServices } from './useServices.js';

function buildReminder({ id, title, leadName, leadId, dueAt }) {
  return { id, title, body: leadName, time: dueAt, leadId };
}

/** Keeps the phone's reminders equal to the user's future tasks, and opens the lead of a tapped one. */
export function useTaskReminders() {
  const navigation = useNavigation();
  const { reminders } = useServices().device;
  const { data: tasks, fulfilledTimeStamp } = useListFutureTasksQuery();

  // fulfilledTimeStamp also reschedules unchanged tasks, in case permission has been granted since.
  useEffect(() => {
    if (tasks) reminders.replaceAll(tasks.map(buildReminder));
  }, [reminders, tasks, fulfilledTimeStamp]);

  useEffect(() => {
    function openLead(leadId) {
      const leadRoute = { screen: 'LeadDetail', params: { leadId }, initial: false };
      navigation.navigate('Tabs', { screen: 'CrmTab', params: leadRoute }, { pop: true });
    }
    return reminders.subscribeToTaps(openLead);
  }, [navigation, reminders]);
}

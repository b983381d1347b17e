import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Reminder } from '../types/events';
import { storage } from './storage';

type ReminderState = { reminders: Reminder[] };

export const useReminderStore = create<ReminderState>()(
  persist((): ReminderState => ({ reminders: [] }), {
    name: 'reminders',
    version: 1,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
);

export function listReminders(): Reminder[] {
  return useReminderStore.getState().reminders;
}

function listOtherReminders(eventId: string): Reminder[] {
  return listReminders().filter(reminder => reminder.eventId !== eventId);
}

export async function storeReminder(reminder: Reminder): Promise<void> {
  await useReminderStore.setState({
    reminders: [...listOtherReminders(reminder.eventId), reminder],
  });
}

export async function deleteStoredReminder(eventId: string): Promise<void> {
  await useReminderStore.setState({ reminders: listOtherReminders(eventId) });
}

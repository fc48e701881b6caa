import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarAdapter } from '../types';

/** From iOS 17, and on Android, the system's editor needs no permission. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
}

export const calendar: CalendarAdapter = {
  async addEvent({ title, start, end, location, notes }) {
    if (isPermissionRequired() && !(await Calendar.requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    await Calendar.createEventInCalendarAsync({
      title,
      startDate: start,
      endDate: end,
      location,
      notes,
    });
    return 'opened';
  },
};

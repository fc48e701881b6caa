import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
  createEventInCalendarAsync: jest.fn(),
}));

const EVENT = {
  title: 'Sunday 5s',
  start: new Date(0),
  end: new Date(1),
  location: 'The Cage',
  notes: '',
};

function setSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

it('opens the editor without asking for permission on a current system', async () => {
  setSystemVersion('18.1');

  expect(await calendar.addEvent(EVENT)).toBe('opened');
  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Sunday 5s', startDate: EVENT.start, endDate: EVENT.end }),
  );
});

it('needs permission only on iOS before 17', async () => {
  setSystemVersion('16.4');

  expect(await calendar.addEvent(EVENT)).toBe(Platform.OS === 'ios' ? 'denied' : 'opened');
});

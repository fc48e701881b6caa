import type { InboxItem } from '@/shared/api/generated';

export function buildInboxItem(overrides: Partial<InboxItem> = {}): InboxItem {
  return {
    id: 'notification-id',
    kind: 'waitlist_promoted',
    destination: 'timeslot',
    timeslotId: 'timeslot-id',
    venueId: 'venue-id',
    title: 'You’re in!',
    body: 'A spot opened up and it’s yours.',
    createdAt: '2027-01-10T12:00:00Z',
    isRead: false,
    ...overrides,
  };
}

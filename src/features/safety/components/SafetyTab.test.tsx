import { fireEvent, screen } from '@testing-library/react-native';

import type { SafetyReportItem } from '@/shared/api/generated';
import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';

import { SafetyTab } from './SafetyTab';

async function renderQueue(overrides: Partial<SafetyReportItem> = {}) {
  const report: SafetyReportItem = {
    id: 'report-id',
    player: { id: 'player-id', displayName: 'Tom', photoUrl: null, position: 'GK', skill: 3 },
    reporterName: 'Maya',
    reason: 'spam',
    note: null,
    messageText: 'Cheap boots',
    createdAt: '2027-01-10T12:00:00Z',
    reportCount: 1,
    canSuspend: true,
    ...overrides,
  };
  stubEndpoint('listSafetyReports', { items: [report], nextCursor: null });
  renderWithProviders(<SafetyTab />);
  await screen.findByText('Cheap boots');
}

it('states the consequence before suspending', async () => {
  await renderQueue();

  fireEvent.press(screen.getByRole('button', { name: 'Suspend' }));

  expect(await screen.findByText(/cancelled and refunded/)).toBeOnTheScreen();
});

it('offers no suspension when the server forbids it', async () => {
  await renderQueue({ canSuspend: false });

  expect(screen.queryByRole('button', { name: 'Suspend' })).not.toBeOnTheScreen();
});

it('explains a conflict with another moderator', async () => {
  stubEndpointError('resolveSafetyReport', 409, { code: 'safety_report_resolved' });
  await renderQueue();

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(await screen.findByText(/Another moderator has already/)).toBeOnTheScreen();
});

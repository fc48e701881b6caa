import { renderWithProviders, stubEndpoint } from '@test';
import { screen, userEvent } from '@testing-library/react-native';

import type { FeedDetail } from '@/shared/api/generated';

import { buildFeed, buildFeedRun } from '../../../../test/builders/imports';
import { ImportTab } from './ImportTab';

function stubFeeds(...items: FeedDetail[]) {
  stubEndpoint('listFeeds', { items, nextCursor: null });
}

it('offers to add the first feed', async () => {
  stubFeeds();
  const { navigate } = renderWithProviders(<ImportTab />);

  await userEvent.press(await screen.findByRole('button', { name: 'Add feed' }));

  expect(navigate).toHaveBeenCalledWith('AddFeed', undefined);
});

it('shows the counts and skip reasons of the last run', async () => {
  const skipped = [{ reason: 'no_location' as const, count: 2, sampleTitles: ['Social'] }];
  stubFeeds(buildFeed({ lastRun: buildFeedRun({ addedCount: 5, skipped }) }));

  renderWithProviders(<ImportTab />);

  expect(await screen.findByLabelText('Added: 5')).toBeOnTheScreen();
  expect(screen.getByText(/2 skipped: no location/)).toBeOnTheScreen();
});

it('explains a failed run', async () => {
  stubFeeds(buildFeed({ lastRun: buildFeedRun({ errorCode: 'refused' }) }));

  renderWithProviders(<ImportTab />);

  expect(await screen.findByText(/The group may be private/)).toBeOnTheScreen();
});

it('shows the result when a running import ends', async () => {
  stubFeeds(buildFeed({ isRunning: true, lastRun: null }));
  renderWithProviders(<ImportTab />);
  await screen.findByText('Importing');

  stubFeeds(buildFeed({ lastRun: buildFeedRun({ addedCount: 3 }) }));

  expect(await screen.findByLabelText('Added: 3', {}, { timeout: 15_000 })).toBeOnTheScreen();
});

it('shows a feed as paused after Pause', async () => {
  stubFeeds(buildFeed());
  stubEndpoint('pauseFeed', buildFeed({ isPaused: true }));
  renderWithProviders(<ImportTab />);
  const pauseButton = await screen.findByRole('button', { name: 'Pause' });
  stubFeeds(buildFeed({ isPaused: true }));

  await userEvent.press(pauseButton);

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

import { renderWithProviders, stubEndpoint, stubEndpointError } from '@test';
import { screen, userEvent } from '@testing-library/react-native';

import { buildFeed } from '../../../../test/builders/imports';
import { AddFeedScreen, EditFeedScreen } from './FeedScreens';

it('marks each empty required field', async () => {
  renderWithProviders(AddFeedScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Add and import' }));

  expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});

it('shows a refused link under its field', async () => {
  stubEndpoint('getFeed', buildFeed());
  stubEndpointError('updateFeed', 422, {
    code: 'feed_url_taken',
    fieldErrors: { url: { code: 'feed_url_taken', message: '', params: {} } },
  });
  renderWithProviders(EditFeedScreen, { params: { feedId: 'feed-1' } });

  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Another feed already uses this link.')).toBeOnTheScreen();
});

it('states the consequence before removing a feed', async () => {
  stubEndpoint('getFeed', buildFeed());
  const deleteRequest = stubEndpoint('deleteFeed', null);
  renderWithProviders(EditFeedScreen, { params: { feedId: 'feed-1' } });

  await userEvent.press(await screen.findByRole('button', { name: 'Remove feed' }));

  expect(await screen.findByText(/upcoming games stop being listed/)).toBeOnTheScreen();
  expect(deleteRequest).not.toHaveBeenCalled();
});

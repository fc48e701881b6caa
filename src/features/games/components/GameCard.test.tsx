import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@test';

import { buildTimeslotCard, buildViewerSummary } from '../../../../test/builders/games';
import { GameCard } from './GameCard';

function renderCard(overrides = {}) {
  return renderWithProviders(
    <GameCard variant="searchResult" game={buildTimeslotCard(overrides)} />,
  );
}

it('shows the time, venue, spots, interest, price and source', () => {
  renderCard();

  expect(screen.getByText(/19:00|7:00/)).toBeOnTheScreen();
  expect(screen.getByText(/^Haggerston Park/)).toBeOnTheScreen();
  expect(screen.getByText('12/14 · 2 spots left')).toBeOnTheScreen();
  expect(screen.getByLabelText('9 interested')).toBeOnTheScreen();
  expect(screen.getByText('£6.50')).toBeOnTheScreen();
  expect(screen.getByText('In app')).toBeOnTheScreen();
});

it('shows how many subs are needed', () => {
  renderCard({ kind: 'sub_needed', capacity: 3, goingCount: 1 });

  expect(screen.getByText('Subs needed: 2')).toBeOnTheScreen();
});

it('is full while a hold takes the last spot', () => {
  renderCard({ status: 'full', goingCount: 13, heldCount: 1, spotsLeft: 0 });

  expect(screen.getByText('13/14 · Full')).toBeOnTheScreen();
});

it('shows no capacity, price or level for an imported game', () => {
  renderCard({
    source: 'imported',
    sourceName: 'East London FC',
    capacity: null,
    spotsLeft: null,
    priceMinor: null,
    skillMin: null,
    skillMax: null,
  });

  expect(screen.getByText('From East London FC')).toBeOnTheScreen();
  expect(screen.queryByText(/spots|£|Free|Level/)).toBeNull();
});

it('shows the waitlist position as an ordinal', () => {
  renderCard({ viewer: buildViewerSummary({ state: 'waitlisted', waitlistPosition: 2 }) });

  expect(screen.getByText('2nd on the waitlist')).toBeOnTheScreen();
});

it('does not tell the viewer that they are going to a cancelled game', () => {
  renderCard({ status: 'cancelled', viewer: buildViewerSummary({ state: 'going' }) });

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('You’re going')).toBeNull();
});

it('shows Verified again after the viewer has left', () => {
  const venue = { ...buildTimeslotCard().venue, isVerified: true };

  renderCard({ venue, viewer: buildViewerSummary({ state: 'left' }) });

  expect(screen.getByText('Verified')).toBeOnTheScreen();
});

it('opens the game', () => {
  const { navigate } = renderCard({ id: 'game-7' });

  fireEvent.press(screen.getByRole('button'));

  expect(navigate).toHaveBeenCalledWith('TimeslotDetail', { timeslotId: 'game-7' });
});

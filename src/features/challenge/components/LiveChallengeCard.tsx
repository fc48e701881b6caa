import { useGetTimeslotQuery } from '@/shared/api/generated';

import { useChallenge } from '../sync';
import { LiveSummaryCard } from './LiveSummaryCard';

/** The live score of one of `useLiveChallengeIds`, under its game's title. */
export function LiveChallengeCard({ timeslotId }: { timeslotId: string }) {
  const state = useChallenge(timeslotId).data?.state;
  const { data: timeslot } = useGetTimeslotQuery(
    { timeslotId },
    { refetchOnMountOrArgChange: false },
  );
  if (!state || state.phase === 'done') return null;
  return (
    <LiveSummaryCard
      timeslotId={timeslotId}
      state={state}
      caption={timeslot?.title || timeslot?.venue.name}
    />
  );
}

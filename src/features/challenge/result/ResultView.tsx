import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { useGetTimeslotQuery, type ChallengeTeam } from '@/shared/api/generated';
import { Button, Footer, Header, Screen, showError } from '@/shared/components';
import { joinDetails } from '@/shared/format';

import { getStandings } from '../engine';
import { getTeam } from '../selectors';
import { SessionMenu } from '../tracker/SessionMenu';
import type { SessionViewProps } from '../tracker/TrackerView';
import { SessionTabs } from './SessionTabs';
import { WinnerHero } from './WinnerHero';

export function ResultView({
  timeslotId,
  state,
  actions,
  banner,
  bestTeam,
}: SessionViewProps & { bestTeam: ChallengeTeam }) {
  const { t } = useTranslation('challenge');
  const { share } = useAdapters();
  const { data: timeslot } = useGetTimeslotQuery({ timeslotId });

  function shareResult() {
    const summaryLines = [
      t('result.shareHeadline', { team: t(`team.${bestTeam.color}`) }),
      bestTeam.players
        .map(({ displayName }) => displayName)
        .filter(Boolean)
        .join(', '),
      joinDetails(timeslot?.title, timeslot?.venue.name),
    ];
    const tableLines = getStandings(state).map(({ teamId, points }, index) =>
      t('result.shareRow', {
        rank: index + 1,
        team: t(`team.${getTeam(state, teamId).color}`),
        points,
      }),
    );
    share
      .shareText({ message: [...summaryLines.filter(Boolean), '', ...tableLines].join('\n') })
      .catch(showError);
  }

  return (
    <Screen
      header={
        <Header
          title={t('result.title')}
          trailing={actions && <SessionMenu state={state} actions={actions} />}
        />
      }
      hero={<WinnerHero state={state} team={bestTeam} />}
      footer={
        <Footer>
          <Button
            className="flex-1"
            icon="share-outline"
            label={t('result.share')}
            onPress={shareResult}
          />
        </Footer>
      }
    >
      {banner}
      <SessionTabs state={state} />
    </Screen>
  );
}

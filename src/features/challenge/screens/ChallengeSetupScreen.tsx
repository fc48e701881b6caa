import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TimeslotDetail } from '@/shared/api/generated';
import { Button, Footer, Header, OfflineBanner, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation';
import { useIsOnline } from '@/state';

import { CheckInList } from '../setup/CheckInList';
import { FormatCard } from '../setup/FormatCard';
import { SetupGate } from '../setup/SetupGate';
import { useChallengeDraft } from '../setup/useChallengeDraft';

function CheckInStep({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('challenge');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { draft, roster, players, teams, updateDraft, balanceDraft } = useChallengeDraft(timeslot);
  const hasEnoughPlayers = players.length >= draft.teamCount;

  function getFooterNote(): string | null {
    if (!hasEnoughPlayers) return t('setup.tooFewPlayers', { count: draft.teamCount });
    const surplusCount = players.length - draft.teamCount * draft.teamSize;
    if (surplusCount < 0) return t('setup.shortTeams', { count: -surplusCount });
    return surplusCount > 0 ? t('setup.substitutes', { count: surplusCount }) : null;
  }

  function openTeams() {
    if (!teams) balanceDraft();
    navigation.navigate('ChallengeTeams', { timeslotId: timeslot.id });
  }

  return (
    <Screen
      header={<Header title={t('setup.title')} />}
      footer={
        <Footer note={getFooterNote()}>
          <Button
            className="flex-1"
            icon={teams ? 'shirt' : 'shuffle'}
            label={t(teams ? 'setup.reviewTeams' : 'setup.balance')}
            isDisabled={!hasEnoughPlayers}
            onPress={openTeams}
          />
        </Footer>
      }
    >
      {!isOnline && <OfflineBanner message={t('tracker.offline')} />}
      <FormatCard draft={draft} onChange={updateDraft} />
      <CheckInList roster={roster} draft={draft} onChange={updateDraft} />
    </Screen>
  );
}

export function ChallengeSetupScreen({ route }: ScreenProps<'ChallengeSetup'>) {
  const { t } = useTranslation('challenge');
  return (
    <SetupGate timeslotId={route.params.timeslotId} title={t('setup.title')}>
      {(timeslot) => <CheckInStep timeslot={timeslot} />}
    </SetupGate>
  );
}

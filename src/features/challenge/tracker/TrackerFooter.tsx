import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { ChallengeState } from '@/shared/api/generated';
import { Button, Footer, ListRow, Sheet, Text } from '@/shared/components';

import { TeamShirt } from '../components/TeamShirt';
import { getLatestMatch, isShootoutRequired } from '../engine';
import { getTeam } from '../selectors';
import type { ChallengeActions } from '../sync';
import { useIsStable } from './useIsStable';

/** "End match" and "Start match" replace each other, so a double tap would otherwise press both. */
const DOUBLE_TAP_INTERVAL_MS = 450;

export function TrackerFooter({
  state,
  actions,
}: {
  state: ChallengeState;
  actions: ChallengeActions;
}) {
  const { t } = useTranslation('challenge');
  const { haptics } = useAdapters();
  const [isShootoutOpen, setIsShootoutOpen] = useState(false);
  const match = getLatestMatch(state);
  const isStable = useIsStable(`${match.id}:${match.status}`, DOUBLE_TAP_INTERVAL_MS);

  function endMatch(shootoutWinnerId?: string) {
    setIsShootoutOpen(false);
    if (match.status === 'live' && actions.endMatch(shootoutWinnerId))
      haptics.playNotification('success');
  }

  return (
    <Footer>
      <Button
        variant="secondary"
        icon="arrow-undo-outline"
        label={t('tracker.undo')}
        isDisabled={state.undoStack.length === 0}
        onPress={actions.undoAction}
      />
      {match.status === 'live' ? (
        <Button
          className="flex-1"
          variant="light"
          icon="flag"
          label={t('tracker.endMatch')}
          isDisabled={!isStable}
          onPress={() => (isShootoutRequired(match) ? setIsShootoutOpen(true) : endMatch())}
        />
      ) : (
        <Button
          className="flex-1"
          icon="play"
          label={t('tracker.startMatch')}
          isDisabled={!isStable}
          onPress={actions.startMatch}
        />
      )}
      <Sheet
        isOpen={isShootoutOpen}
        onClose={() => setIsShootoutOpen(false)}
        title={t('shootout.title')}
      >
        <Text color="secondary">{t('shootout.message')}</Text>
        <View>
          {[match.homeTeamId, match.awayTeamId].map((teamId) => {
            const { color } = getTeam(state, teamId);
            return (
              <ListRow
                key={teamId}
                leading={<TeamShirt color={color} size={40} />}
                title={t(`team.${color}`)}
                onPress={() => endMatch(teamId)}
              />
            );
          })}
        </View>
      </Sheet>
    </Footer>
  );
}

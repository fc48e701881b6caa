import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengeState } from '@/shared/api/generated';
import { ConfirmSheet, IconButton, ListRow, Sheet, Text } from '@/shared/components';

import { findLiveMatch } from '../selectors';
import type { ChallengeActions } from '../sync';

/** The organizer's header button and its rarely used actions. */
export function SessionMenu({
  state,
  actions,
}: {
  state: ChallengeState;
  actions: ChallengeActions;
}) {
  const { t } = useTranslation('challenge');
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'startOver' | null>(null);
  const closeSheet = () => setVisibleSheet(null);

  function undoAction() {
    if (visibleSheet === 'menu') actions.undoAction();
    closeSheet();
  }

  function discardChallenge() {
    closeSheet();
    actions.discardChallenge();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('tracker.more')}
        onPress={() => setVisibleSheet('menu')}
      />
      <Sheet isOpen={visibleSheet === 'menu'} onClose={closeSheet} title={t('menu.title')}>
        {state.phase === 'league' && findLiveMatch(state) && (
          <Text color="secondary">{t('menu.betweenMatches')}</Text>
        )}
        <View>
          {state.undoStack.length > 0 && (
            <ListRow
              icon="arrow-undo-outline"
              title={t('menu.undo')}
              hasChevron={false}
              onPress={undoAction}
            />
          )}
          <ListRow
            icon="refresh"
            title={t('menu.startOver')}
            isDestructive
            onPress={() => setVisibleSheet('startOver')}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        isOpen={visibleSheet === 'startOver'}
        onClose={closeSheet}
        title={t('menu.startOverTitle')}
        message={t('menu.startOverMessage')}
        confirmLabel={t('menu.startOver')}
        isDestructive
        onConfirm={discardChallenge}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengeState } from '@/shared/api/generated';
import { Card, Icon, Text } from '@/shared/components';

import { getWinnerId } from '../engine';
import { getBracket, getTeam, type BracketSlot } from '../selectors';

type SlotCardProps = {
  state: ChallengeState;
  slot: BracketSlot;
  round: 'semifinal' | 'final';
  className: string;
};

function SlotCard({ state, slot: { teamIds, match }, round, className }: SlotCardProps) {
  const { t } = useTranslation('challenge');
  const winnerId = match?.status === 'ended' ? getWinnerId(match) : null;
  const goalCounts = match ? [match.homeGoals, match.awayGoals] : [];
  return (
    <Card
      padding="compact"
      outlineColor={round === 'final' ? 'lime' : undefined}
      className={`gap-2 ${className}`}
    >
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption" weight="medium" color="secondary">
          {t(`round.${round}`)}
        </Text>
        {match?.shootoutWinnerId ? (
          <Text variant="caption" weight="medium" color="secondary">
            {t('shootout.label')}
          </Text>
        ) : null}
      </View>
      {teamIds.map((teamId, index) => {
        const color = teamId === null ? null : getTeam(state, teamId).color;
        const isDimmed = teamId === null || (winnerId !== null && winnerId !== teamId);
        const emphasis = isDimmed
          ? ({ color: 'secondary' } as const)
          : ({ weight: 'semibold' } as const);
        return (
          <View key={index} className="flex-row items-center gap-2">
            <Icon name={color ? 'shirt' : 'shirt-outline'} size={16} color={color ?? 'secondary'} />
            <Text variant="small" numberOfLines={1} className="flex-1" {...emphasis}>
              {color ? t(`team.${color}`) : t('bracket.undecided')}
            </Text>
            <Text variant="small" isTabular {...emphasis}>
              {goalCounts[index]}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

export function Bracket({ state }: { state: ChallengeState }) {
  const { semifinals, final } = getBracket(state);
  const hasSemifinals = semifinals.length > 0;
  return (
    <View className="items-center">
      {hasSemifinals && (
        <>
          <View className="w-full flex-row gap-2">
            {semifinals.map((slot, index) => (
              <SlotCard
                key={index}
                state={state}
                slot={slot}
                round="semifinal"
                className="flex-1"
              />
            ))}
          </View>
          <View className="h-3.5 w-1/2 rounded-b-badge border border-t-0 border-disabled" />
          <View className="h-3 w-px bg-disabled" />
        </>
      )}
      <SlotCard
        state={state}
        slot={final}
        round="final"
        className={hasSemifinals ? 'w-2/3' : 'w-full'}
      />
    </View>
  );
}

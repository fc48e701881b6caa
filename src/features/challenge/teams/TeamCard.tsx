import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChallengePlayer, ChallengeTeam } from '@/shared/api/generated';
import { Text } from '@/shared/components';
import { useIsCompact } from '@/shared/hooks';
import { colors } from '@/shared/theme';

import { getSkillSum } from '../balance/costs';
import { TeamShirt } from '../components/TeamShirt';

type PlayerGridProps = {
  players: ChallengePlayer[];
  renderPlayer: (player: ChallengePlayer) => ReactNode;
};

function PlayerGrid({ players, renderPlayer }: PlayerGridProps) {
  const cellClass = useIsCompact() ? 'w-full' : 'w-1/2';
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {players.map((player) => (
        <View key={player.id} className={`p-[3px] ${cellClass}`}>
          {renderPlayer(player)}
        </View>
      ))}
    </View>
  );
}

type TeamCardProps = Pick<PlayerGridProps, 'renderPlayer'> & {
  team: Omit<ChallengeTeam, 'id'>;
  /** The players after this many are substitutes. */
  teamSize: number;
  isDropTarget?: boolean;
  badge?: ReactNode;
  ref?: Ref<View>;
};

export function TeamCard({
  team: { color, players },
  teamSize,
  isDropTarget = false,
  badge,
  renderPlayer,
  ref,
}: TeamCardProps) {
  const { t } = useTranslation('challenge');
  const name = t(`team.${color}`);
  const skill = getSkillSum(players);
  const substitutes = players.slice(teamSize);
  return (
    <View
      role="group"
      aria-label={t('teams.label', { team: name, skill })}
      ref={ref}
      collapsable={false}
      className="gap-2.5 rounded-card border border-dashed bg-card p-3"
      style={{ borderColor: isDropTarget ? colors[color] : colors.card }}
    >
      <View className="flex-row items-center gap-2">
        <TeamShirt color={color} size={28} />
        <Text role="heading" weight="semibold">
          {name}
        </Text>
        <View className="flex-1 items-start">{badge}</View>
        <Text variant="small" color="secondary">
          {t('teams.skill')}{' '}
          <Text variant="small" weight="bold" isTabular>
            {skill}
          </Text>
        </Text>
      </View>
      {players.length === 0 ? (
        <Text variant="small" color="secondary" className="py-3 text-center">
          {t('teams.emptyTeam')}
        </Text>
      ) : (
        <PlayerGrid players={players.slice(0, teamSize)} renderPlayer={renderPlayer} />
      )}
      {substitutes.length > 0 && (
        <>
          <Text variant="caption" weight="medium" color="secondary" className="-mb-1">
            {t('teams.substitutes')}
          </Text>
          <PlayerGrid players={substitutes} renderPlayer={renderPlayer} />
        </>
      )}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/format';

export const SKILL_LEVELS = [1, 2, 3, 4, 5] as const;

export function SkillBars({ skill }: { skill: number }) {
  const { t } = useTranslation();
  const { formatSkill } = useFormatters();
  return (
    <View
      accessible
      role="img"
      aria-label={t('skillLabel', { skill, name: formatSkill(skill) })}
      className="flex-row items-end gap-0.5"
    >
      {SKILL_LEVELS.map((level) => (
        <View
          key={level}
          className={`w-1 rounded-[1px] ${level <= skill ? 'bg-lime' : 'bg-track'}`}
          style={{ height: 4 + level * 2.4 }}
        />
      ))}
    </View>
  );
}

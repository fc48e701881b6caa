import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatters } from '@/shared/format';

import { SKILL_LEVELS } from '../display/SkillBars';
import { Text } from '../display/Text';

type SkillPickerProps = {
  /** The lowest highlighted level. */
  min: number | null;
  /** The highest highlighted level. Given only when the picker shows a range. */
  max?: number;
  onPress: (skill: number) => void;
};

/** The five level buttons. */
export function SkillPicker({ min, max, onPress }: SkillPickerProps) {
  const { t } = useTranslation();
  const { formatSkill } = useFormatters();
  return (
    <View className="flex-row gap-1.5">
      {SKILL_LEVELS.map((skill) => {
        const isSelected = min !== null && skill >= min && skill <= (max ?? min);
        return (
          <Pressable
            key={skill}
            role={max === undefined ? 'radio' : 'checkbox'}
            aria-label={t('skillLabel', { skill, name: formatSkill(skill) })}
            aria-checked={isSelected}
            onPress={() => onPress(skill)}
            className={`min-h-control flex-1 items-center justify-center rounded-control active:opacity-70 ${isSelected ? 'bg-lime' : 'bg-control'}`}
          >
            <Text weight="semibold" color={isSelected ? 'onAccent' : 'primary'}>
              {skill}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

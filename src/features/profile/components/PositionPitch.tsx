import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import type { Position } from '@/shared/api/generated';
import { Chip, ChipGroup, Text } from '@/shared/components';
import { colors, getTint } from '@/shared/theme';

const PITCH_POSITIONS = ['GK', 'DEF', 'MID', 'FWD'] as const;

function PitchMarkings() {
  return (
    <View aria-hidden className="absolute inset-3 overflow-hidden rounded-badge">
      <Svg width="100%" height="100%">
        <G fill="none" stroke={colors.white} strokeOpacity={0.2} strokeWidth={1.5}>
          <Line x1="50%" x2="50%" y1="0%" y2="100%" />
          <Circle cx="50%" cy="50%" r={26} />
          <Rect x="-2%" y="22%" width="15%" height="56%" />
          <Rect x="87%" y="22%" width="15%" height="56%" />
        </G>
      </Svg>
      <View
        className="rounded-badge"
        style={[StyleSheet.absoluteFill, { borderWidth: 1.5, borderColor: getTint('white', 0.2) }]}
      />
    </View>
  );
}

type PositionPitchProps = { value: Position; onChange: (position: Position) => void };

export function PositionPitch({ value, onChange }: PositionPitchProps) {
  const { t } = useTranslation(['common', 'profile']);
  return (
    <View role="radiogroup" className="gap-2">
      <View className="h-[136px] flex-row items-center justify-between rounded-card bg-turf px-3.5">
        <PitchMarkings />
        {PITCH_POSITIONS.map((position) => {
          const isSelected = position === value;
          return (
            <Pressable
              key={position}
              role="radio"
              aria-label={t(`position.${position}`)}
              aria-checked={isSelected}
              onPress={() => onChange(position)}
              className="rounded-full p-[5px] active:opacity-70"
              style={{ backgroundColor: getTint('lime', isSelected ? 0.25 : 0) }}
            >
              <View
                className={`h-[52px] w-[52px] items-center justify-center rounded-full ${isSelected ? 'bg-lime' : 'bg-screen'}`}
              >
                <Text
                  variant="small"
                  weight="bold"
                  color={isSelected ? 'onAccent' : 'primary'}
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`positionShort.${position}`)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <ChipGroup>
        <Chip
          role="radio"
          label={t('profile:form.anyPosition')}
          isSelected={value === 'ANY'}
          onPress={() => onChange('ANY')}
        />
      </ChipGroup>
    </View>
  );
}

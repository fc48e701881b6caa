import {
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  colors,
  fontFamilies,
  maxFontScales,
  typeScale,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/shared/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  /** Fixed-width digits, for times, scores and money. */
  isTabular?: boolean;
};

/** Text in Inter. Size, weight and color come from props; `className` is for layout. */
export function Text({
  variant = 'body',
  color = 'primary',
  weight,
  isTabular = false,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps) {
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight, letterSpacing, weight: variantWeight } = typeScale[variant];
  const maxScale = maxFontSizeMultiplier ?? maxFontScales[variant];
  const scale = allowFontScaling ? Math.min(fontScale, maxScale) : 1;
  return (
    <NativeText
      // Android's own scaling applies maxFontSizeMultiplier to fontSize but not to lineHeight.
      allowFontScaling={false}
      style={[
        {
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          letterSpacing,
          color: colors[color],
          fontFamily: fontFamilies[weight ?? variantWeight],
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}

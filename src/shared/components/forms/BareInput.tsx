import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { colors, fontFamilies, getTint, maxFontScales, typeScale } from '@/shared/theme';

import { IsInsideSheetContext } from '../sheets/SheetContext';

export type BareInputProps = Omit<TextInputProps, 'className'> & { ref?: Ref<TextInput> };

const INPUT_STYLE = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  paddingHorizontal: 0,
  color: colors.primary,
  fontFamily: fontFamilies.regular,
  fontSize: typeScale.body.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

// iOS lightens the highlight by itself. Android paints it as given, behind white text.
const SELECTION_COLOR = Platform.OS === 'android' ? getTint('lime', 0.35) : colors.lime;

/** A themed text input with no box. It fills a row. */
export function BareInput({ style, ...inputProps }: BareInputProps) {
  const Input = (
    use(IsInsideSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<BareInputProps>;
  return (
    <Input
      keyboardAppearance="dark"
      placeholderTextColor={colors.secondary}
      cursorColor={colors.lime}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.lime}
      maxFontSizeMultiplier={maxFontScales.body}
      style={[INPUT_STYLE, { paddingVertical: inputProps.multiline ? 12 : 0 }, style]}
      {...inputProps}
    />
  );
}

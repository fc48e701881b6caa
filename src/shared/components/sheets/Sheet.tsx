import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii } from '@/shared/theme';

import { Text } from '../display/Text';
import { IsInsideSheetContext } from './SheetContext';
import { useCloseOnNavigation } from './useCloseOnNavigation';

const BACKGROUND_STYLE = {
  backgroundColor: colors.card,
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
  borderRadius: 0,
};
const HANDLE_STYLE = { backgroundColor: colors.disabled, width: 42 };

function SheetBackdrop(backdropProps: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessibilityLabel={t('actions.close')}
      accessibilityHint=""
    />
  );
}

export type SheetProps = {
  isOpen: boolean;
  /** Called when the user dismisses the sheet or leaves its screen, not when `isOpen` becomes false. */
  onClose: () => void;
  title?: string;
  /** Shown at the right of the title. */
  trailing?: ReactNode;
  /** Such as `"85%"`. By default the sheet is as tall as its content. */
  height?: `${number}%`;
  children: ReactNode;
};

/** A modal bottom sheet whose content scrolls. `children` are mounted only while it is visible. */
export function Sheet({ isOpen, onClose, title, trailing, height, children }: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      // The sheet rises above the keyboard only for an input of its own.
      Keyboard.dismiss();
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useCloseOnNavigation(isOpen, onClose);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={top + 8}
      enableDynamicSizing={height === undefined}
      snapPoints={height && [height]}
      // Dragging the content would compete with sliders and pickers inside it.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundStyle={BACKGROUND_STYLE}
      handleIndicatorStyle={HANDLE_STYLE}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-5 pt-2"
          style={{ paddingBottom: Math.max(bottom, 20) }}
        >
          {title ? (
            <View className="flex-row items-center justify-between gap-3">
              <Text role="heading" variant="title" className="shrink">
                {title}
              </Text>
              {trailing}
            </View>
          ) : null}
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

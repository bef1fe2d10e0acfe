import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetScrollableCreator,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { SheetHeader, SheetParts, type Parts, type SheetProps } from './sheetParts';

/** Wraps the app once. Sheets are drawn here, above every screen. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

// VoiceOver then ignores the screen behind.
function Container({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View aria-modal pointerEvents="box-none" style={styles.container}>
      {children}
    </View>
  );
}

const tallSnapPoints = ['90%'];

export function Sheet({ title, onClose, tall = false, children }: SheetProps): ReactNode {
  const { theme } = useUnistyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const Scroller = useBottomSheetScrollableCreator();
  const parts = useMemo(() => ({ Input: BottomSheetTextInput, Scroller }) as Parts, [Scroller]);

  const close = useEffectEvent(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => backButton.remove();
  }, []);

  const header = <SheetHeader title={title} onClose={onClose} />;
  return (
    <BottomSheetModal
      ref={modal}
      // It also reports sliding away after being unmounted, when another sheet may be open.
      onDismiss={() => modal.current && onClose()}
      accessible={false}
      stackBehavior="push"
      enableDynamicSizing={!tall}
      snapPoints={tall ? tallSnapPoints : undefined}
      topInset={insets.top}
      keyboardBehavior={tall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      containerComponent={Container}
      style={{ marginHorizontal: Math.max(0, (width - theme.size.form) / 2) }}
      backgroundStyle={{ backgroundColor: theme.colors.background }}
      handleIndicatorStyle={{ backgroundColor: theme.colors.border }}
    >
      <SheetParts value={parts}>
        {tall ? (
          <View style={styles.tall}>
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {header}
            <View style={styles.content(insets.bottom)}>{children}</View>
          </BottomSheetScrollView>
        )}
      </SheetParts>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { position: 'absolute', inset: 0 },
  tall: { flex: 1 },
  content: (inset: number) => ({
    gap: theme.space.lg,
    paddingHorizontal: theme.space.lg,
    paddingBottom: theme.space.lg + inset,
  }),
}));

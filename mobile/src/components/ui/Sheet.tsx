import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetScrollableCreator,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { observable, useObservable } from '../../lib/observable';
import { session } from '../../lib/session';
import { SheetHeader, SheetParts, type Parts, type SheetProps } from './sheetParts';

const openSheets = observable(0);

/** Wraps the app once. Sheets are drawn here, above every screen. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useObservable(openSheets) > 0;
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        {/* TalkBack knows no `aria-modal`, and would read on into the screen. */}
        <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

// The library names each of its parts to a screen reader, and in English.
const unspoken = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: null,
};

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} {...unspoken} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function Handle(props: BottomSheetHandleProps): ReactNode {
  return <BottomSheetHandle {...props} {...unspoken} />;
}

function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  return <View pointerEvents={pointerEvents} style={[style, styles.background]} />;
}

function Container({ children }: { children?: ReactNode }): ReactNode {
  // A sheet stays in the host while it slides away, but what it shows may need its session.
  const [openedIn] = useState(session.get);
  if (useObservable(session) !== openedIn) return null;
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
  useLayoutEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    openSheets.set(openSheets.get() + 1);
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      backButton.remove();
      openSheets.set(openSheets.get() - 1);
      // Unmounting alone leaves a sheet in the host if it has not begun to slide in.
      sheet?.dismiss();
    };
  }, []);

  const header = <SheetHeader title={title} onClose={onClose} />;
  return (
    <BottomSheetModal
      ref={modal}
      // It also reports sliding away after being unmounted, when another sheet may be open.
      onDismiss={() => modal.current && onClose()}
      {...unspoken}
      stackBehavior="push"
      enableDynamicSizing={!tall}
      snapPoints={tall ? tallSnapPoints : undefined}
      topInset={insets.top}
      keyboardBehavior={tall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      containerComponent={Container}
      style={{ marginHorizontal: Math.max(0, (width - theme.size.form) / 2) }}
      handleIndicatorStyle={{ backgroundColor: theme.colors.border }}
    >
      <SheetParts value={parts}>
        {tall ? (
          <View style={styles.fill}>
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
  background: { borderRadius: theme.space.lg, backgroundColor: theme.colors.background },
  fill: { flex: 1 },
  content: (inset: number) => ({
    gap: theme.space.lg,
    paddingHorizontal: theme.space.lg,
    paddingBottom: theme.space.lg + inset,
  }),
}));

import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SheetHeader, type SheetProps } from './sheetParts';

export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}

/**
 * In a browser a sheet is a dialog: it holds the keyboard's focus, closes on Escape, and leaves
 * the gesture and animation libraries out of the bundle.
 */
export function Sheet({ title, onClose, tall = false, children }: SheetProps): ReactNode {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.stage}>
        <View style={styles.scrim} {...{ onClick: onClose }} />
        <View style={styles.panel(tall)}>
          <SheetHeader title={title} onClose={onClose} />
          {tall ? (
            children
          ) : (
            <ScrollView>
              <View style={styles.content}>{children}</View>
            </ScrollView>
          )}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: { phone: 'flex-end', tablet: 'center' } },
  scrim: { position: 'absolute', inset: 0, backgroundColor: theme.colors.scrim },
  panel: (tall: boolean) => ({
    width: '100%',
    maxWidth: theme.size.form,
    height: tall ? '90%' : 'auto',
    maxHeight: '90%',
    borderTopLeftRadius: theme.space.lg,
    borderTopRightRadius: theme.space.lg,
    borderBottomLeftRadius: { phone: 0, tablet: theme.space.lg },
    borderBottomRightRadius: { phone: 0, tablet: theme.space.lg },
    overflow: 'hidden',
    // In the dark, the scrim alone does not set the panel off.
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: theme.colors.border,
    backgroundColor: theme.colors.background,
    _web: { _classNames: 'rises' },
  }),
  content: { gap: theme.space.lg, padding: theme.space.lg, paddingTop: theme.space.xs },
}));

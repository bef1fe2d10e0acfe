import { useEffect, useState, type KeyboardEvent, type ReactNode } from 'react';
import { Animated, Modal, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { useObservable } from '../../lib/observable';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';
import { AnyPhoto, type ShownPhoto } from './AnyPhoto';
import { Zoom } from './zoom';

interface Props {
  photos: readonly ShownPhoto[];
  /** The photo that it opens on. */
  startAt?: number;
  isPublic?: boolean;
  /** It is open for as long as it is rendered. */
  onClose: () => void;
  /** Buttons for the photo in view. `show` turns to another. */
  actions?: (index: number, show: (index: number) => void) => ReactNode;
}

const arrowKeys: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

/** Photos at full size, one at a time, with zoom. */
export function PhotoViewer({ photos, startAt = 0, isPublic, onClose, actions }: Props): ReactNode {
  const { t } = useLocale();
  const total = photos.length;
  // Turning goes round, so that no button is disabled under the keyboard's focus.
  const [turns, setTurns] = useState(startAt);
  const index = ((turns % total) + total) % total;
  const turn = (step: number): void => setTurns((before) => before + step);
  const [zoom] = useState(() => new Zoom(turn));
  const enlarged = useObservable(zoom.enlarged);
  useEffect(() => zoom.reset(), [zoom, index]);

  const photo = photos[index];
  const keys = { onKeyDown: ({ key }: KeyboardEvent) => turn(arrowKeys[key] ?? 0) };
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('photos.label')}
      onRequestClose={onClose}
    >
      <View style={styles.viewer} {...keys}>
        <Row spread style={styles.bar}>
          <IconButton icon="close" label={t('app.close')} onPress={onClose} />
          <IconButton
            icon={enlarged ? 'contract-outline' : 'expand-outline'}
            label={t(enlarged ? 'photos.zoomOut' : 'photos.zoomIn')}
            onPress={() => zoom.toggle()}
          />
        </Row>
        <View
          accessible
          role="img"
          aria-label={t('photos.nth', { number: index + 1 })}
          style={styles.stage}
          onLayout={({ nativeEvent }) => zoom.fitTo(nativeEvent.layout)}
          {...zoom.handlers}
        >
          <Animated.View
            style={{
              flex: 1,
              transform: [...zoom.shift.getTranslateTransform(), { scale: zoom.scale }],
            }}
          >
            {photo && (
              <AnyPhoto photo={photo} isPublic={isPublic} shownWidth={Infinity} fit="contain" />
            )}
          </Animated.View>
        </View>
        {total > 1 && (
          <Row gap="xl" style={[styles.bar, styles.centered]}>
            <IconButton icon="chevron-back" label={t('photos.previous')} onPress={() => turn(-1)} />
            <AppText aria-live="polite">{t('photos.count', { number: index + 1, total })}</AppText>
            <IconButton icon="chevron-forward" label={t('photos.next')} onPress={() => turn(1)} />
          </Row>
        )}
        {actions && (
          <Row wrap style={[styles.bar, styles.centered]}>
            {actions(index, setTurns)}
          </Row>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  viewer: {
    flex: 1,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    backgroundColor: theme.colors.background,
  },
  bar: { padding: theme.space.sm },
  centered: { justifyContent: 'center' },
  stage: { flex: 1, overflow: 'hidden', _web: { touchAction: 'none', userSelect: 'none' } },
}));

import type { Photo } from '@marketplace/contract/media';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import type { Written } from '../../lib/outbox';
import { PhotoViewer } from '../photos/PhotoViewer';
import { AppText } from '../ui/AppText';
import { RemotePhoto } from '../ui/RemotePhoto';
import { Touchable } from '../ui/Touchable';

const photoWidth = 220;

function ChatPhoto({ photo }: { photo: Photo }): ReactNode {
  const { t } = useLocale();
  const [enlarged, setEnlarged] = useState(false);
  // A panorama or a long screenshot is cropped here, and whole when enlarged.
  const aspectRatio = Math.min(Math.max(photo.width / photo.height, 3 / 4), 2);
  return (
    <>
      <Touchable aria-label={t('chat.enlargePhoto')} onPress={() => setEnlarged(true)}>
        <RemotePhoto photo={photo} shownWidth={photoWidth} style={styles.photo(aspectRatio)} />
      </Touchable>
      {enlarged && <PhotoViewer photos={[photo]} onClose={() => setEnlarged(false)} />}
    </>
  );
}

interface Props extends Written {
  isOwn: boolean;
  /** Who wrote it, for a screen reader, which sees neither side nor colour. */
  writer: string;
  /** What stands under it: the time, or why it was not sent. */
  children: ReactNode;
}

export function Bubble({ text, photo, isOwn, writer, children }: Props): ReactNode {
  return (
    <View role="article" aria-label={writer} style={styles.line(isOwn)}>
      {photo && <ChatPhoto photo={photo} />}
      {text !== '' && (
        <View style={styles.bubble(isOwn)}>
          <AppText selectable accessibilityHint={writer} color={isOwn ? 'background' : 'text'}>
            {text}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: (isOwn: boolean) => ({
    alignItems: isOwn ? 'flex-end' : 'flex-start',
    gap: theme.space.xs,
    paddingVertical: theme.space.xs,
  }),
  bubble: (isOwn: boolean) => ({
    maxWidth: '85%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.space.lg,
    borderBottomRightRadius: isOwn ? theme.radius.box : theme.space.lg,
    borderBottomLeftRadius: isOwn ? theme.space.lg : theme.radius.box,
    backgroundColor: isOwn ? theme.colors.text : theme.colors.surface,
  }),
  photo: (aspectRatio: number) => ({
    width: photoWidth,
    aspectRatio,
    borderRadius: theme.radius.box,
  }),
}));

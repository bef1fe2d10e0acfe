import { newMessage } from '@marketplace/contract/chat';
import { fieldProblems } from '@marketplace/contract/problems';
import type { Text } from '@marketplace/contract/texts';
import { useState, type ReactNode } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { sendMessage } from '../../lib/outbox';
import type { PhotoSource } from '../../lib/photos/photoFile';
import { hasCamera } from '../../lib/photos/pick';
import { useSocketConnected } from '../../lib/socket';
import { PhotoProblem } from '../photos/PhotoSources';
import { useSinglePhoto } from '../photos/useSinglePhoto';
import { AppText, ErrorText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Thumbnail } from '../ui/RemotePhoto';
import { Spinner } from '../ui/Spinner';
import { Row, Stack } from '../ui/Stack';
import { TextField } from '../ui/TextField';
import { useWritten } from './useWritten';

/** Without an id, the conversation is not on this device yet, and nothing can be written. */
export function Composer({ conversationId }: { conversationId: string | undefined }): ReactNode {
  const { t } = useLocale();
  const isOnline = useOnline();
  const isConnected = useSocketConnected() && isOnline;
  const picker = useSinglePhoto();
  const [{ text, photo }, write] = useWritten(conversationId);
  const [problem, setProblem] = useState<Text>();
  const canSend = isConnected && conversationId !== undefined && !picker.busy;

  function send(): void {
    if (!canSend) return;
    const { data, error } = newMessage.safeParse({ text, imageKey: photo?.key });
    setProblem(error && fieldProblems(error.issues).text);
    if (!data) return;
    sendMessage(conversationId, { text: data.text, photo });
    write({ text: '', photo: null });
  }

  async function attach(source: PhotoSource): Promise<void> {
    setProblem(undefined);
    const picked = await picker.pick(source);
    if (picked) write({ photo: picked });
  }

  // Only a browser reports these modifiers. There Enter sends, and Shift+Enter starts a line.
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    send();
  }

  const sourceButton = (source: PhotoSource): ReactNode => (
    <IconButton
      icon={source === 'camera' ? 'camera-outline' : 'image-outline'}
      label={t(`chat.attach.${source}`)}
      disabled={!canSend}
      style={styles.control}
      onPress={() => void attach(source)}
    />
  );

  return (
    <>
      {picker.busy && <Spinner />}
      {photo && !picker.busy && (
        <Row>
          <Thumbnail photo={photo} />
          <IconButton
            icon="close"
            label={t('chat.removePhoto')}
            onPress={() => write({ photo: null })}
          />
        </Row>
      )}
      <PhotoProblem trouble={picker.trouble} problem={picker.problem} />
      <ErrorText>{problem && t(problem)}</ErrorText>
      {!isConnected && (
        <AppText role="status" size="small" color="muted" centered>
          {t(isOnline ? 'chat.connecting' : 'chat.offline')}
        </AppText>
      )}
      <Row gap="xs" style={styles.bar}>
        {hasCamera && sourceButton('camera')}
        {sourceButton('library')}
        <Stack fill>
          <TextField
            kind="message"
            hideLabel
            label={t('chat.message')}
            placeholder={t('chat.message')}
            readOnly={conversationId === undefined}
            value={text}
            onKeyPress={sendOnEnter}
            onChange={(typed) => {
              setProblem(undefined);
              write({ text: typed });
            }}
          />
        </Stack>
        <IconButton
          icon="arrow-up"
          color="onAccent"
          label={t('chat.send')}
          disabled={!canSend}
          style={[styles.control, styles.send]}
          onPress={send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { alignItems: 'flex-end' },
  control: { height: theme.size.control },
  send: {
    width: theme.size.control,
    marginLeft: theme.space.xs,
    backgroundColor: theme.colors.accent,
  },
}));

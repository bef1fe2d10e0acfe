import type { Message } from '@marketplace/contract/chat';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { dropMessage, retryMessage, type Unsent } from '../../lib/outbox';
import { useSocketConnected } from '../../lib/socket';
import { AppText, ErrorText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Bubble } from './Bubble';

interface Props {
  message: Message;
  /** The other party's name, unless the message is the reader's own. */
  from: string | undefined;
  startsDay: boolean;
  /** It is the last of the reader's messages that the other party has read. */
  isLastRead: boolean;
}

export const MessageRow = memo(function MessageRow(props: Props): ReactNode {
  const { message, from, startsDay, isLastRead } = props;
  const { t, date, time } = useLocale();
  const sentAt = time(message.createdAt);
  return (
    <>
      {startsDay && (
        <AppText size="small" color="muted" bold centered style={styles.day}>
          {date(message.createdAt)}
        </AppText>
      )}
      <Bubble
        text={message.text}
        photo={message.photo}
        isOwn={from === undefined}
        writer={from ?? t('chat.you')}
      >
        <AppText size="caption" color="muted">
          {isLastRead ? t('chat.read', { time: sentAt }) : sentAt}
        </AppText>
      </Bubble>
    </>
  );
});

export const UnsentRow = memo(function UnsentRow({ unsent }: { unsent: Unsent }): ReactNode {
  const { t } = useLocale();
  const isConnected = useSocketConnected();
  const { key, text, photo, failed, reason } = unsent;
  return (
    <Bubble isOwn text={text} photo={photo} writer={t('chat.you')}>
      {failed ? (
        <>
          <ErrorText
            style={styles.reason}
          >{`${t('chat.notSent')} ${t(reason ?? 'chat.sendsOnReturn')}`}</ErrorText>
          <Row wrap style={styles.choices}>
            <Button kind="link" label={t('chat.discard')} onPress={() => dropMessage(key)} />
            <Button
              kind="outline"
              label={t('app.retry')}
              disabled={!isConnected}
              onPress={() => retryMessage(key)}
            />
          </Row>
        </>
      ) : (
        <AppText size="caption" color="muted">
          {t('chat.sending')}
        </AppText>
      )}
    </Bubble>
  );
});

const styles = StyleSheet.create((theme) => ({
  day: { paddingVertical: theme.space.md },
  reason: { textAlign: 'right' },
  choices: { justifyContent: 'flex-end' },
}));

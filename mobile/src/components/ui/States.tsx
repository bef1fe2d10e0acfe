import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ApiError } from '../../lib/apiError';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { AppText, Heading } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <Stack gap="md" style={styles.empty}>
      <Icon name={icon} size={48} color="muted" />
      <Heading centered>{title}</Heading>
      {hint && (
        <AppText centered color="muted">
          {hint}
        </AppText>
      )}
      {action && <Button kind="ink" {...action} />}
    </Stack>
  );
}

export function LoadFailed({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('app.loadFailed')}
      hint={message}
      action={{ label: t('app.retry'), onPress: onRetry }}
    />
  );
}

export function NotFound({ action }: Pick<EmptyStateProps, 'action'>): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="help-circle-outline"
      title={t('app.notFound.title')}
      hint={t('app.notFound.hint')}
      action={action}
    />
  );
}

interface AwaitingProps {
  query: { error: ApiError | null; isPaused: boolean; refetch: () => unknown };
  skeleton: ReactNode;
}

/** Stands in for a query that has no data: it is loading, offline, not found or failed. */
export function Awaiting({ query, skeleton }: AwaitingProps): ReactNode {
  const { t } = useLocale();
  if (query.isPaused)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('app.notStored')}
        hint={t('app.loadsWhenOnline')}
      />
    );
  if (!query.error) return skeleton;
  // 422 is a link whose id was cut off.
  if (query.error.status === 404 || query.error.status === 422) return <NotFound />;
  return <LoadFailed message={query.error.message} onRetry={() => void query.refetch()} />;
}

export function OfflineBanner(): ReactNode {
  const { t } = useLocale();
  if (useOnline()) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="background" />
      <AppText size="small" bold color="background">
        {t('app.offline')}
      </AppText>
    </Row>
  );
}

/** Says why the button beside it is disabled, or stands in for another. It is often pinned, so it grows less than other text. */
export function DisabledReason({ children }: { children: string }): ReactNode {
  return (
    <AppText size="small" color="muted" centered maxFontSizeMultiplier={1.3}>
      {children}
    </AppText>
  );
}

export function OfflineReason(): ReactNode {
  const { t } = useLocale();
  return !useOnline() && <DisabledReason>{t('app.needsConnection')}</DisabledReason>;
}

const styles = StyleSheet.create((theme) => ({
  empty: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 400,
    paddingVertical: 2 * theme.space.xxl,
    paddingHorizontal: theme.space.lg,
  },
  banner: { justifyContent: 'center', padding: theme.space.sm, backgroundColor: theme.colors.text },
}));

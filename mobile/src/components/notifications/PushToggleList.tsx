import { notificationTypes } from '@marketplace/contract/notifications';
import type { ReactNode } from 'react';
import { useChangePushToggles, usePushToggles } from '../../api/notifications';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { AppText, Heading } from '../ui/AppText';
import { Bone, Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { Awaiting } from '../ui/States';
import { SwitchRow } from '../ui/SwitchRow';
import { PushPrompt } from './PushPrompt';

/** The part of Settings that governs pushes, with its heading. */
export function PushToggleList(): ReactNode {
  const { t } = useLocale();
  const isOnline = useOnline();
  const query = usePushToggles();
  const change = useChangePushToggles();
  const { data: toggles } = query;
  return (
    <Stack gap="sm">
      <Heading>{t('notifications.push.title')}</Heading>
      <AppText size="small" color="muted">
        {t('notifications.push.hint')}
      </AppText>
      <PushPrompt evenIfDenied />
      {toggles ? (
        notificationTypes.map((type) => (
          <SwitchRow
            key={type}
            label={t(`notifications.types.${type}`)}
            value={toggles[type]}
            disabled={!isOnline}
            onChange={(on) => change.mutate({ body: { [type]: on } })}
          />
        ))
      ) : (
        <Awaiting
          query={query}
          skeleton={
            <Skeleton>
              {notificationTypes.map((type) => (
                <Bone key={type} height={36} />
              ))}
            </Skeleton>
          }
        />
      )}
    </Stack>
  );
}

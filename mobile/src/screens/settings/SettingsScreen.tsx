import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../api/account';
import { signOut } from '../../api/signOut';
import { PushToggleList } from '../../components/notifications/PushToggleList';
import { LanguageChoice } from '../../components/settings/LanguageChoice';
import { NameSheet } from '../../components/settings/NameSheet';
import { AppText, Heading } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { useLocale } from '../../lib/i18n';

export default function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { displayName, email, authProvider } = useAccount();
  const [isRenaming, setRenaming] = useState(false);

  return (
    <Screen>
      <LanguageChoice />
      <PushToggleList />
      <Stack gap="xs">
        <Heading>{t('settings.account')}</Heading>
        <AppText size="small" color="muted">
          {t('settings.signedInAs', { email })}
        </AppText>
        <ListRow
          leading={<Icon name="person-outline" />}
          title={t('settings.changeName')}
          subtitle={displayName}
          onPress={() => setRenaming(true)}
        />
        {authProvider === 'password' && (
          <ListRow
            leading={<Icon name="lock-closed-outline" />}
            title={t('settings.changePassword')}
            onPress={() => navigate('ChangePassword')}
          />
        )}
        <ListRow
          leading={<Icon name="trash-outline" color="danger" />}
          title={t('erasure.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </Stack>
      <Button kind="outline" label={t('profile.signOut')} onPress={() => void signOut()} />
      {isRenaming && <NameSheet displayName={displayName} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}

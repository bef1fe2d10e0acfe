import { useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { PhotoProblem } from '../photos/PhotoSources';
import { useSinglePhoto } from '../photos/useSinglePhoto';
import { Button, IconButton } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { Icon } from '../ui/Icon';
import { RemotePhoto } from '../ui/RemotePhoto';
import { Row } from '../ui/Stack';

interface Props {
  value: string | null;
  onChange: (logoKey: string | null) => void;
  error: string | undefined;
  /** Holds the upload while it runs, so that saving can wait to learn whether it arrived. */
  upload: RefObject<Promise<boolean> | undefined>;
}

const logoSize = 75;

export function LogoField({ value, onChange, error, upload }: Props): ReactNode {
  const { t } = useLocale();
  const single = useSinglePhoto();
  // An upload is private until the store is saved with it.
  const [savedKey] = useState(value);

  async function choose(): Promise<boolean> {
    const photo = await single.pick('library');
    if (photo) onChange(photo.key);
    upload.current = undefined;
    return photo !== undefined;
  }

  return (
    <FieldFrame optional label={t('myStore.form.logo')} error={error}>
      <Row wrap gap="md">
        {value ? (
          <RemotePhoto
            photo={{ key: value }}
            isPublic={value === savedKey}
            label={t('myStore.form.logo')}
            shownWidth={logoSize}
            style={styles.logo}
          />
        ) : (
          <View style={styles.logo}>
            <Icon name="storefront-outline" size={32} color="muted" />
          </View>
        )}
        <Button
          kind="outline"
          label={t(value ? 'myStore.form.changeLogo' : 'myStore.form.chooseLogo')}
          busy={single.busy}
          onPress={() => (upload.current = choose())}
        />
        {value && (
          <IconButton
            icon="trash-outline"
            label={t('myStore.form.removeLogo')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      <PhotoProblem {...single} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  logo: {
    width: logoSize,
    height: logoSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
  },
}));

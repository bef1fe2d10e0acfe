import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Columns } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface ServiceProps {
  name: 'sell' | 'repair';
  icon: IconName;
  onPress: () => void;
}

function Service({ name, icon, onPress }: ServiceProps): ReactNode {
  const { t } = useLocale();
  return (
    <Touchable role="link" style={styles.service} onPress={onPress}>
      <Icon name={icon} color="tint" />
      <AppText bold>{t(`home.${name}.title`)}</AppText>
      <AppText size="small" color="muted">
        {t(`home.${name}.hint`)}
      </AppText>
    </Touchable>
  );
}

/** The ways into selling and into repairs. */
export function Services(): ReactNode {
  const navigation = useNavigation();
  return (
    <Columns>
      <Service
        name="sell"
        icon="pricetag-outline"
        onPress={() => navigation.navigate('Tabs', { screen: 'Sell' })}
      />
      <Service
        name="repair"
        icon="construct-outline"
        onPress={() => navigation.navigate('NewRepair')}
      />
    </Columns>
  );
}

const styles = StyleSheet.create((theme) => ({
  service: {
    flexGrow: 1,
    gap: theme.space.xs,
    padding: theme.space.md,
    borderRadius: theme.radius.box,
    backgroundColor: theme.colors.surface,
  },
}));

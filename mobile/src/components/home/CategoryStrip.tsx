import type { CategoryTopic } from '@marketplace/contract/categories';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCategories } from '../../api/categories';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { useLargeText } from '../ui/largeText';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const icons: Record<CategoryTopic, IconName> = {
  phones: 'phone-portrait-outline',
  computers: 'laptop-outline',
  tablets: 'tablet-landscape-outline',
  audio: 'headset-outline',
  cameras: 'camera-outline',
  gaming: 'game-controller-outline',
  watches: 'watch-outline',
  home: 'cafe-outline',
  bikes: 'bicycle-outline',
  other: 'cube-outline',
};

const narrowestEntry = 80;

function Entry(props: { icon: IconName; label: string; categoryId?: string }): ReactNode {
  const { icon, label, categoryId } = props;
  const navigation = useNavigation();
  // The screen's edge cuts an entry in half, which shows that the strip scrolls.
  const { width } = useWindowDimensions();
  const minWidth = width / (Math.floor(width / narrowestEntry) + 0.5);
  const isLarge = useLargeText();
  return (
    <Touchable
      role="link"
      style={styles.entry(minWidth, isLarge)}
      onPress={() => navigation.navigate('Search', categoryId ? { categoryId } : {})}
    >
      <View style={styles.disc}>
        <Icon name={icon} size={26} />
      </View>
      <AppText size="small">{label}</AppText>
    </Touchable>
  );
}

export function CategoryStrip(): ReactNode {
  const { t, language } = useLocale();
  const { data: categories } = useCategories('product');
  return (
    <View style={styles.bleed}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row gap="none">
          <Entry icon="grid-outline" label={t('home.everything')} />
          {categories?.map(({ id, topic, names }) => (
            <Entry key={id} icon={icons[topic]} label={names[language]} categoryId={id} />
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bleed: { marginHorizontal: -theme.space.lg },
  entry: (minWidth: number, roomy: boolean) => ({
    minWidth,
    alignItems: 'center',
    gap: theme.space.xs,
    paddingHorizontal: roomy ? theme.space.md : theme.space.xs,
  }),
  disc: {
    padding: theme.space.lg,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
  },
}));

import type { TextKey } from '@marketplace/contract/texts';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { CornerCount } from '../components/ui/Badge';
import { Icon, type IconName } from '../components/ui/Icon';
import { useLocale, type Locale } from '../lib/i18n';

/** A screen's `title` is a text's key, so that it follows a change of language. */
export function titled(title: TextKey): { title: TextKey } {
  return { title };
}

export interface TitleOptions {
  title?: string;
  /** Set by a screen whose title is data, such as a store's name. */
  headerTitle?: unknown;
}

export function titleOf({ title, headerTitle }: TitleOptions, { t }: Locale): string {
  return typeof headerTitle === 'string'
    ? headerTitle
    : t((title as TextKey | undefined) ?? 'app.name');
}

type Filled<Name> = Name extends `${infer Base}-outline` ? Base & IconName : never;

interface TabCount {
  useCount: () => number;
  /** Says what is counted. */
  spoken: TextKey;
}

/** A tab's options. Its icon is an outline that fills when the tab is active. */
export function tabbed(
  label: TextKey,
  icon: Filled<IconName>,
  count?: TabCount,
): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarIcon: ({ focused }) => (
      <>
        <Icon
          name={focused ? icon : `${icon}-outline`}
          size={26}
          color={focused ? 'text' : 'muted'}
        />
        {count && <ShownCount {...count} />}
      </>
    ),
    tabBarLabel: ({ focused }) => (
      <>
        <TabLabel label={label} focused={focused} />
        {count && <SpokenCount {...count} />}
      </>
    ),
  };
}

const aroundIcon = { position: 'absolute', top: -4, right: -8, width: 56 } as const;

function ShownCount({ useCount }: TabCount): ReactNode {
  return (
    <View style={aroundIcon}>
      <CornerCount count={useCount()} />
    </View>
  );
}

const unseen = { position: 'absolute', width: 1, height: 1 } as const;

/** Apart from the icon, which the tab bar draws twice. */
function SpokenCount({ useCount, spoken }: TabCount): ReactNode {
  const { t } = useLocale();
  const count = useCount();
  return count > 0 && <View role="img" aria-label={t(spoken, { count })} style={unseen} />;
}

// A fifth of a small phone's width is too narrow for "Winkelwagen", and leaves it no room to grow.
const pastTabEdges = { marginHorizontal: -10, maxWidth: 120 };
// Below this width it would run into its neighbour at the usual size.
const narrowPhone = 360;
const smallerType = { fontSize: 10 };

function TabLabel({ label, focused }: { label: TextKey; focused: boolean }): ReactNode {
  const { t } = useLocale();
  const { width } = useWindowDimensions();
  return (
    <AppText
      size="caption"
      bold={focused}
      color={focused ? 'text' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={[pastTabEdges, width < narrowPhone && smallerType]}
    >
      {t(label)}
    </AppText>
  );
}

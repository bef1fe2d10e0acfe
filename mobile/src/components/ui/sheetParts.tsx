import { createContext, type ComponentType, type ReactNode, type Ref } from 'react';
import type { ScrollViewProps, TextInput, TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLocale } from '../../lib/i18n';
import { Heading } from './AppText';
import { IconButton } from './Button';
import { Row } from './Stack';

export interface SheetProps {
  title: string;
  /** The sheet is open for as long as it is rendered: `{open && <Sheet …/>}`. */
  onClose: () => void;
  /** A sheet of fixed height and without margins, for content that scrolls by itself. */
  tall?: boolean;
  children: ReactNode;
}

export interface Parts {
  Input?: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  Scroller?: ComponentType<ScrollViewProps>;
}

/** On a phone, fields and lists inside a sheet must use the sheet's own input and scroll view. */
export const SheetParts = createContext<Parts>({});

export function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactNode {
  const { t } = useLocale();
  return (
    <Row spread style={styles.header}>
      <Heading size="heading">{title}</Heading>
      <IconButton icon="close" label={t('app.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.sm,
    paddingVertical: theme.space.sm,
  },
}));

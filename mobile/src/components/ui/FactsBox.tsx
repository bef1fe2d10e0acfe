import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText, Heading } from './AppText';
import { Row, Stack } from './Stack';

/** An outlined box under a heading. It holds `Fact`s, or anything else. */
export function FactsBox({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      {title && <Heading>{title}</Heading>}
      <Stack gap="md" style={styles.box}>
        {children}
      </Stack>
    </Stack>
  );
}

interface FactProps {
  label: string;
  value: string;
  bold?: boolean;
}

export function Fact({ label, value, bold }: FactProps): ReactNode {
  return (
    <Row spread wrap accessible>
      <AppText color="muted">{label}</AppText>
      <AppText bold={bold} selectable>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: {
    padding: theme.space.lg,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.box,
  },
}));

import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colour, radius, space } from '@/constants/theme';
import { Text } from './Text';

export function Panel({ style, ...rest }: ViewProps) {
  return <View style={[styles.panel, style]} {...rest} />;
}

export function Row({ style, ...rest }: ViewProps) {
  return <View style={[styles.row, style]} {...rest} />;
}

/** Takes the width that is left in a Row. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View style={[styles.fill, style]} {...rest} />;
}

/** Equal columns, level at the top. */
export function Columns({ children }: { children: ReactNode }) {
  return <View style={styles.columns}>{Children.map(children, (child) => child && <Fill>{child}</Fill>)}</View>;
}

/** Buttons side by side, which move onto further lines when large text needs the room. */
export function ButtonRow({ children, weights = [] }: { children: ReactNode; weights?: number[] }) {
  return (
    <View style={styles.buttons}>
      {Children.map(
        children,
        (child, index) => child && <View style={[styles.slot, { flexGrow: weights[index] ?? 1 }]}>{child}</View>,
      )}
    </View>
  );
}

export function SectionHead({ label, children }: { label: string; children?: ReactNode }) {
  return (
    <Row style={styles.section}>
      <Text variant="section" role="heading" aria-level={2} maxFontSizeMultiplier={1.5} style={styles.fill}>
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colour.panel,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colour.line,
    padding: space.gutter,
    gap: space.small,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  fill: { flex: 1, minWidth: 0 },
  columns: { flexDirection: 'row', gap: space.small },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  slot: { maxWidth: '100%' },
  section: { minHeight: 28 },
});

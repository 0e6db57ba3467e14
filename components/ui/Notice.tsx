import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colour, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Fill, Panel, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  tint?: string;
  icon?: IconName;
  role?: 'alert' | 'status';
  /** Its buttons. */
  children?: ReactNode;
}

export function Notice({
  title,
  message,
  tint = colour.caution,
  icon = 'alert-circle',
  role = 'alert',
  children,
}: Props) {
  return (
    <Panel style={[styles.notice, { borderColor: tint }]}>
      <Row role={role} aria-live="polite" style={styles.words}>
        <Icon name={icon} tint={tint} />
        <Fill style={styles.lines}>
          <Text variant="strong">{title}</Text>
          {message && <Text variant="note">{message}</Text>}
        </Fill>
      </Row>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.medium },
  words: { alignItems: 'flex-start' },
  lines: { gap: space.hair },
});

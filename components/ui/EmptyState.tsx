import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, radius, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  help: string;
  /** 1 on a screen that has no header. */
  level?: 1 | 2;
  /** Its buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, help, level = 2, children }: Props) {
  return (
    <View style={styles.state}>
      <View style={styles.circle}>
        <Icon name={icon} size={32} tint={colour.accent} />
      </View>
      <Text variant="title" role="heading" aria-level={level} centred>
        {title}
      </Text>
      <Text tint={colour.secondary} centred>
        {help}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.medium, padding: space.large },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colour.line,
    backgroundColor: colour.panel,
  },
  actions: { alignSelf: 'stretch', gap: space.small, marginTop: space.medium },
});

import { StyleSheet, View } from 'react-native';
import { colour, radius, space } from '@/constants/theme';
import { Tap } from './Tap';
import { Text } from './Text';

/** A switch whose whole row is the target. */
export function Toggle({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}) {
  return (
    <Tap role="switch" aria-checked={value} repeatable onPress={() => onChange(!value)} style={styles.row}>
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  label: { flex: 1 },
  track: { width: 51, padding: space.hair, borderRadius: radius.pill, backgroundColor: colour.line },
  on: { alignItems: 'flex-end', backgroundColor: colour.filled },
  knob: { width: 27, height: 27, borderRadius: radius.pill, backgroundColor: colour.ink },
});

import { StyleSheet, View } from 'react-native';
import { colour, radius, space } from '@/constants/theme';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<T> {
  value: T;
  label: string;
}

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** One choice out of a few, as radio buttons in one control. */
export function Segments<T extends string>({ label, options, value, onChange }: Props<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Tap
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.chosen]}
        >
          <Text variant="strong" tint={option.value === value ? colour.ink : colour.secondary}>
            {option.label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.hair,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colour.line,
    backgroundColor: colour.panel,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.small,
    borderRadius: radius.control - 3,
  },
  chosen: { backgroundColor: colour.filled },
});

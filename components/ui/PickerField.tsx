import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { colour, space } from '@/constants/theme';
import { IconButton } from './Button';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { PickerSheet, type Choice } from './PickerSheet';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  label: string;
  /** The chosen thing's name, if there is one. */
  chosen?: string;
  placeholder: string;
  /** Called when the list opens. */
  choices: () => readonly Choice[];
  empty: string;
  onChange: (value: string | undefined) => void;
}

/** A field that is picked from a list, changed or cleared. */
export function PickerField({ label, chosen, placeholder, choices, empty, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const show = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <>
      <FieldFrame label={label}>
        <Tap aria-label={`${label}: ${chosen ?? placeholder}`} onPress={show} style={styles.value}>
          <Text tint={chosen ? undefined : colour.faint} numberOfLines={2} style={styles.text}>
            {chosen ?? placeholder}
          </Text>
          {!chosen && <Icon name="chevron-forward" size={18} tint={colour.faint} />}
        </Tap>
        {chosen && (
          <IconButton
            label={`Clear ${label}`}
            icon="close"
            tint={colour.secondary}
            style={styles.clear}
            onPress={() => onChange(undefined)}
          />
        )}
      </FieldFrame>
      {open && (
        <PickerSheet title={label} choices={choices()} empty={empty} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  clear: { marginRight: -space.medium },
});

import { useId, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '@/constants/theme';
import { forgetTap, isSecondTap } from './double-tap';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** For toggles and steppers, where every tap counts. Anything else acts once on a double tap. */
  repeatable?: boolean;
  /** For a button that is on or off. */
  selected?: boolean;
}

/** Everything that can be pressed: a thumb's size, dimmed while pressed, and safe to tap twice. */
export function Tap({ onPress, style, repeatable, selected, disabled, ...rest }: TapProps) {
  const control = useId();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // Phones read the first, and browsers the second.
      {...(selected !== undefined && { accessibilityState: { selected }, 'aria-pressed': selected })}
      // A browser presses buttons with Space, but leaves tabs, radios and switches to the page.
      {...(rest.role && {
        onKeyDown: (event: KeyboardEvent) => {
          if (event.key !== ' ') return;
          event.preventDefault();
          onPress();
        },
      })}
      onPress={(event) => {
        if (repeatable) forgetTap();
        else if (isSecondTap(control, event)) return;
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  dimmed: { opacity: 0.6 },
});

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colour, radius, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Props extends TapProps {
  label: string;
  kind?: 'main' | 'plain' | 'quiet' | 'danger';
  icon?: IconName;
  tint?: string;
}

/** Labels grow less than other text, so that buttons riding on the keyboard leave room for the field. */
const LARGEST_LABEL = 1.4;

const TINTS = { main: colour.ink, plain: colour.ink, quiet: colour.accent, danger: colour.bad };

export function Button({ label, kind = 'plain', icon, tint = TINTS[kind], style, ...rest }: Props) {
  return (
    <Tap aria-label={icon && label} style={[styles.button, styles[kind], style]} {...rest}>
      {kind === 'main' && (
        <LinearGradient
          colors={[colour.filled, colour.filledDeep]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {icon && <Icon name={icon} size={20} tint={tint} />}
      <Text
        variant={kind === 'quiet' ? 'strong' : 'action'}
        tint={tint}
        centred
        maxFontSizeMultiplier={LARGEST_LABEL}
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends TapProps {
  label: string;
  icon: IconName;
  tint?: string;
  round?: boolean;
}

export function IconButton({ label, icon, tint, round, style, ...rest }: IconButtonProps) {
  return (
    <Tap aria-label={label} style={[styles.icon, round && styles.round, style]} {...rest}>
      <Icon name={icon} size={24} tint={tint} />
    </Tap>
  );
}

const outlined = { backgroundColor: colour.raised, borderWidth: 1, borderColor: colour.line };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    minHeight: 52,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  main: { backgroundColor: colour.filled },
  plain: outlined,
  danger: { ...outlined, backgroundColor: colour.panel },
  quiet: { minHeight: size.touch, gap: space.tight, paddingHorizontal: space.small, paddingVertical: 0 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
  round: { ...outlined, borderRadius: radius.pill },
});

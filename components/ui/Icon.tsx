import Ionicons from '@expo/vector-icons/Ionicons';
import { colour } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 22, tint = colour.ink }: { name: IconName; size?: number; tint?: string }) {
  return <Ionicons name={name} size={size} color={tint} aria-hidden />;
}

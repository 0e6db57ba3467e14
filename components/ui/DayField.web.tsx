import { useState, type CSSProperties } from 'react';
import { colour, face } from '@/constants/theme';
import type { DayFieldProps } from './day-field';
import { FieldFrame } from './FieldFrame';

export function DayField({ label, value, onChangeText, problem }: DayFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} problem={problem} focused={focused}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={label}
        aria-invalid={Boolean(problem)}
        value={value}
        onChange={(event) => onChangeText(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={input}
      />
    </FieldFrame>
  );
}

const input: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  colorScheme: 'dark',
  color: colour.ink,
  fontFamily: face.regular,
  fontSize: 16,
};

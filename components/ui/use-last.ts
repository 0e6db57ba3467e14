import { useState } from 'react';

/** The value, or the last one there was. A page keeps its content while it slides away after a save. */
export function useLast<T>(value: T | undefined): T | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}

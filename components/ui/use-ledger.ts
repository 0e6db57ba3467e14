import { useIsFocused } from 'expo-router';
import { useAppSelector } from '@/lib/store/hooks';
import type { State } from '@/lib/store/slices';

const unchanged = () => true;

/** State that holds still while the screen is out of sight, so that hidden pages add nothing to a save or a keystroke. */
export function useVisible<T>(select: (state: State) => T, same: (a: T, b: T) => boolean = Object.is): T {
  return useAppSelector(select, useIsFocused() ? same : unchanged);
}

export function useLedger() {
  return useVisible((state) => state.ledger);
}

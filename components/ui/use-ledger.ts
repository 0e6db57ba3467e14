import { useIsFocused } from 'expo-router';
import { useAppSelector } from '@/lib/store/hooks';

const unchanged = () => true;

/** The ledger, held still while the screen is out of sight, so that hidden lists add nothing to a save. */
export function useLedger() {
  return useAppSelector((state) => state.ledger, useIsFocused() ? Object.is : unchanged);
}

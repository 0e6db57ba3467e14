import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { withdrawUndo } from '@/lib/store/changes';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

const UNDO_MS = 8000;

export function useUndoTimer() {
  const dispatch = useAppDispatch();
  const offer = useAppSelector((state) => state.undo);
  useEffect(() => {
    if (!offer) return;
    AccessibilityInfo.announceForAccessibility(offer.message);
    const timer = setTimeout(() => dispatch(withdrawUndo()), UNDO_MS);
    return () => clearTimeout(timer);
  }, [dispatch, offer]);
}

import { useEffect, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMoney } from '@/lib/store/hooks';

const COUNT_MS = 500;

/** Text that counts from one amount to another. With reduced motion on, Reanimated ends it at once. */
export function CountingFigure({ from, to, onDone }: { from: number; to: number; onDone: (cents: number) => void }) {
  const money = useMoney();
  const cents = useSharedValue(from);
  const [shown, setShown] = useState(from);
  const step = from % 100 === 0 && to % 100 === 0 ? 100 : 1;

  useAnimatedReaction(
    () => Math.round(cents.get() / step) * step,
    (value) => scheduleOnRN(setShown, value),
  );
  useEffect(() => {
    cents.set(
      withTiming(to, { duration: COUNT_MS, easing: Easing.out(Easing.cubic) }, (finished) => {
        if (finished) scheduleOnRN(onDone, to);
      }),
    );
  }, [cents, to, onDone]);

  return money(shown);
}

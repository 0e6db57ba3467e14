import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type * as Phone from './use-browser-back';

/** The router cannot refuse a history step, so the step is hidden from it and taken back. */
export const useBrowserBack: typeof Phone.useBrowserBack = (held, onBack) => {
  const active = useIsFocused() && held;
  const pathname = usePathname();
  const back = useEffectEvent(onBack);

  useEffect(() => {
    if (!active) return;
    const intercept = (event: PopStateEvent) => {
      if (location.pathname === pathname) return;
      event.stopImmediatePropagation();
      history.forward();
      back();
    };
    addEventListener('popstate', intercept, { capture: true });
    return () => removeEventListener('popstate', intercept, { capture: true });
  }, [active, pathname]);
};

import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useAsk } from './Dialog';
import { goBack } from './navigation';
import { useBrowserBack } from './use-browser-back';

/**
 * While there are unsaved changes, asks before the page is left: by the header, the back gesture,
 * Android's button or the browser's. Returns a function that leaves without asking, for after a save.
 */
export function useLeaveGuard(unsaved: boolean, title: string, onDiscard?: () => void) {
  const navigation = useNavigation();
  const ask = useAsk();
  // A page under another does not hold on: the one on top may have saved for both.
  const held = useIsFocused() && unsaved;
  const allowed = useRef(false);

  const leave = (go: () => void = goBack) => {
    allowed.current = true;
    go();
  };

  const askThen = async (go: () => void) => {
    if (allowed.current) return go();
    if (
      !(await ask({
        title,
        message: 'What you typed has not been saved.',
        answers: ['Discard'],
        cancel: 'Keep editing',
      }))
    )
      return;
    onDiscard?.();
    leave(go);
  };

  usePreventRemove(held, ({ data }) => void askThen(() => navigation.dispatch(data.action)));
  useBrowserBack(held, () => void askThen(goBack));
  return leave;
}

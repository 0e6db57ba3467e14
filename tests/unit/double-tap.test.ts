import { forgetTap, isSecondTap } from '@/components/ui/double-tap';

const touch = (timestamp, pageX) => ({ nativeEvent: { timestamp, pageX, pageY: 500 } });

test.each([
  ['the same control, soon after', 'log', touch(1200, 300), true],
  ['another control on the same spot', 'trade', touch(1200, 110), true],
  ['another control elsewhere', 'trade', touch(1200, 300), false],
  ['the same control, later', 'log', touch(1500, 100), false],
])('%s', (_, control, event, ignored) => {
  forgetTap();
  expect([isSecondTap('log', touch(1000, 100)), isSecondTap(control, event)]).toEqual([false, ignored]);
});

import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Draws a view into a temporary PNG, at the screen's own density. */
export async function captureView(view: View): Promise<string> {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS gives a bare path.
  return path.startsWith('/') ? `file://${path}` : path;
}

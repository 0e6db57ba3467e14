import type * as Phone from './capture';

/** The library is large in a browser, so it loads when first needed. */
export const captureView: typeof Phone.captureView = async (view) => {
  const { captureRef } = await import('react-native-view-shot');
  return captureRef(view, { format: 'png', result: 'data-uri' });
};

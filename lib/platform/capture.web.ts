import { captureRef } from 'react-native-view-shot';
import type * as Phone from './capture';

export const captureView: typeof Phone.captureView = (view) => captureRef(view, { format: 'png', result: 'data-uri' });

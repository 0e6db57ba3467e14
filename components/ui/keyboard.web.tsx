import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';
import type * as Phone from './keyboard';

/* A browser resizes the page for its keyboard (see the viewport in public/index.html), so plain views do. */

export const KeyboardRoot: typeof Phone.KeyboardRoot = ({ children }) => <Fragment>{children}</Fragment>;
export const KeyboardScroll: typeof Phone.KeyboardScroll = ({ dockHeight: _, ...rest }) => <ScrollView {...rest} />;
export const KeyboardDock: typeof Phone.KeyboardDock = (props) => <View {...props} />;
export const KeyboardShrink: typeof Phone.KeyboardShrink = (props) => <View {...props} />;

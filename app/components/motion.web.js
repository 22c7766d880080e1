// The browser does both jobs itself, and the two libraries would add a quarter to the first load.
import { StyleSheet, View } from 'react-native';

export { Fragment as GestureRoot } from 'react';

export const FadingIn = ({ style, ...props }) => <View style={[styles.fade, style]} {...props} />;

const styles = StyleSheet.create({
  fade: { animationKeyframes: [{ from: { opacity: 0 } }], animationDuration: '300ms' },
});

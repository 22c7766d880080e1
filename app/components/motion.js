import Animated, { FadeIn } from 'react-native-reanimated';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export const FadingIn = (props) => <Animated.View entering={FadeIn} {...props} />;

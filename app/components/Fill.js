import { StyleSheet, View } from 'react-native';

/** Takes the space that its neighbours leave. In a wrapping row it wraps below `least` points. */
export default function Fill({ least, style, ...props }) {
  return <View style={[styles.fill, least && { flexBasis: least }, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});

import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../constants/theme';

/** A screen's scrolling body. */
export default function Scroll({ contentStyle, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.page, padding: space.page, paddingTop: space.tight },
});

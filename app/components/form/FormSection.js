import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import AppText from '../AppText';
import { useIsDense } from './dense';

export default function FormSection({ title, children }) {
  if (useIsDense()) return children;
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="label" tone="amber">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.medium, paddingTop: space.tight },
});

import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

export default function Inset({ children }) {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { gap: space.medium, marginHorizontal: space.page, marginBottom: space.medium },
});

import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import AppText from './AppText';

export default function ListHeading({ children }) {
  return (
    <AppText role="heading" aria-level={2} variant="label" tone="muted" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.page, paddingVertical: space.small },
});

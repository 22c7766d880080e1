import { StyleSheet, View } from 'react-native';
import { size, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/** What stands where there is nothing to show. Its children say what to do next. */
export default function EmptyState({ icon, title, hint, children }) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={48} />
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {hint ? (
        <AppText variant="small" tone="muted" centered>
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignSelf: 'center',
    alignItems: 'center',
    maxWidth: size.dialog,
    gap: space.medium,
    paddingVertical: 48,
    paddingHorizontal: space.large,
  },
});

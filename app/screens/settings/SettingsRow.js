import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Fill from '../../components/Fill';
import Icon from '../../components/Icon';
import Touch from '../../components/Touch';
import { space } from '../../constants/theme';

/** A row that opens something (`onPress`), or that holds a control of its own (children). */
export default function SettingsRow({ icon, label, hint, value, tone, onPress, children }) {
  const Container = onPress ? Touch : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      <Icon name={icon} tone={tone} />
      <Fill>
        <AppText tone={tone}>{label}</AppText>
        {hint ? (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </Fill>
      {value ? (
        <AppText variant="small" tone="muted">
          {value}
        </AppText>
      ) : null}
      {onPress && !tone && <Icon name="chevron-right" />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingVertical: space.small,
    paddingHorizontal: space.page,
  },
});

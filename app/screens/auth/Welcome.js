import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { colors, size, space } from '../../constants/theme';

const CURVE = 40;

/** The page around Sign In and the other forms that come before it. */
export default function Welcome({ brand, title, hint, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={{ height: top, backgroundColor: colors.teal }} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <View style={styles.band} />
        <View role="main" style={styles.card}>
          <View style={styles.heading}>
            <Icon name="account-tie-hat" size={64} />
            <AppText variant="heading" tone="amber" centered>
              {brand ?? t('common.appName')}
            </AppText>
          </View>
          <View style={styles.heading}>
            <AppText role="heading" variant="title" centered>
              {title}
            </AppText>
            <AppText variant="small" tone="muted" centered>
              {hint}
            </AppText>
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  band: {
    height: 160,
    borderBottomLeftRadius: CURVE,
    borderBottomRightRadius: CURVE,
    backgroundColor: colors.teal,
  },
  card: {
    width: '95%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    gap: space.medium,
    marginTop: -CURVE,
    padding: 24,
    borderTopLeftRadius: CURVE,
    borderTopRightRadius: CURVE,
    backgroundColor: colors.page,
  },
  heading: { alignItems: 'center', gap: space.tight, marginBottom: space.tight },
});

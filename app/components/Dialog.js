import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../constants/theme';
import AppText from './AppText';
import Row from './Row';

const IOS_DISMISSAL_MS = 100;

/** iOS never shows a dialog that is presented while the one it replaces is being dismissed. */
function useMayPresent() {
  const [mayPresent, setMayPresent] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setMayPresent(true), IOS_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return mayPresent;
}

/**
 * A centred dialog, open for as long as it is mounted. It is React Native's Modal rather than
 * Paper's, which on web neither holds the keyboard's focus nor closes on Escape. Children scroll,
 * unless they do that themselves (`scrolls={false}`). A `notice` stays in sight under them.
 * `isSheet` puts it along the bottom, under the thumb.
 */
export default function Dialog({
  title,
  notice,
  actions,
  onClose,
  scrolls = true,
  isSheet,
  children,
}) {
  const { top, bottom } = useSafeAreaInsets();
  // A browser's Back or a tapped notification changes the screen under an open dialog.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={useMayPresent() && isFocused}
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, isSheet && styles.overSheet]}
      >
        <View
          style={[
            styles.panel,
            { marginTop: top + space.page, marginBottom: bottom + space.page },
            isSheet && [styles.sheet, { paddingBottom: bottom + space.medium }],
          ]}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {notice}
          <Row wrap style={styles.actions}>
            {actions}
          </Row>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.page,
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.dialog,
    gap: space.page,
    padding: space.large,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.amber,
    backgroundColor: colors.sheet,
  },
  overSheet: { justifyContent: 'flex-end', paddingHorizontal: 0 },
  sheet: {
    marginBottom: 0,
    paddingHorizontal: space.page,
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 0,
    borderTopWidth: 1,
  },
  content: { gap: space.medium },
  actions: { justifyContent: 'flex-end' },
});

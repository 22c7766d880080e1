import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import { colors, size, space } from '../../../constants/theme';

/** A strip along the board's foot, which says what is being done. Its children are the buttons. */
export default function BoardBar({ title, text, children }) {
  return (
    <Row wrap style={styles.bar}>
      <Fill least={140} role="status" aria-live="polite">
        {title && (
          <AppText variant="small" bold numberOfLines={1}>
            {title}
          </AppText>
        )}
        {text && (
          <AppText variant="small" tone="muted">
            {text}
          </AppText>
        )}
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.touch + 2 * space.tight,
    justifyContent: 'flex-end',
    alignContent: 'center',
    columnGap: space.small,
    rowGap: 0,
    paddingVertical: space.tight,
    paddingHorizontal: space.page,
    backgroundColor: colors.navy,
  },
});

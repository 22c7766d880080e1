import { StyleSheet } from 'react-native';
import { size, space } from '../constants/theme';
import AppText from './AppText';
import Row from './Row';

/** A tab's big title, with its children at the far end. */
export default function ScreenTitle({ title, children }) {
  return (
    <Row spread style={styles.bar}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.touch,
    alignContent: 'center',
    marginTop: space.tight,
    marginHorizontal: space.page,
    marginBottom: space.small,
  },
});

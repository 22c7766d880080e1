import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import Fill from '../Fill';
import Row from '../Row';

/** Fields side by side where each can have `least` points, and one under another where not. */
export default function FieldRow({ least = 240, children }) {
  return (
    <Row wrap style={styles.row}>
      {Children.map(children, (child) => child && <Fill least={least}>{child}</Fill>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', rowGap: space.medium },
});

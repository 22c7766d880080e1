import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import Fill from '../Fill';
import Row from '../Row';
import { useIsDense } from './dense';

/**
 * Fields side by side where each can have `least` points, and one under another where not. A list
 * gives each field its own.
 */
export default function FieldRow({ least = 240, children }) {
  const isDense = useIsDense();
  return (
    <Row wrap style={[styles.row, isDense && styles.dense]}>
      {Children.map(children, (child, index) => {
        const width = least[index] ?? least;
        return (
          child && (
            <Fill least={width} style={{ flexGrow: width }}>
              {child}
            </Fill>
          )
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', rowGap: space.medium },
  dense: { columnGap: space.small, rowGap: space.small },
});

import { StyleSheet } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import AppText from '../AppText';
import Fill from '../Fill';
import Icon from '../Icon';
import Touch from '../Touch';

/** The inside of a field that opens a picker. */
export default function PickerValue({ label, text, placeholder, ...touch }) {
  return (
    <Touch aria-label={`${label}: ${text || placeholder}`} style={styles.value} {...touch}>
      <Fill>
        <AppText tone={text ? 'text' : 'muted'}>{text || placeholder}</AppText>
      </Fill>
      <Icon name="chevron-down" tone="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.medium,
    borderRadius: radius.control,
  },
});

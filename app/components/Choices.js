import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import Chip from './Chip';
import Row from './Row';

/** A few `{value, label, tone}` options as chips, of which one is chosen. */
export default function Choices({ label, options, value, onChange, wrap = true }) {
  return (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={styles.choices}>
      {options.map((option) => (
        <Chip
          key={option.value}
          {...option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choices: { columnGap: space.small },
});

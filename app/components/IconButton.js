import { StyleSheet } from 'react-native';
import { size } from '../constants/theme';
import Icon from './Icon';
import Touch from './Touch';

export default function IconButton({ icon, label, tone = 'text', ...props }) {
  return (
    <Touch aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} tone={tone} size={24} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: size.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

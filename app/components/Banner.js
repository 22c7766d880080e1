import { StyleSheet } from 'react-native';
import { colors, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import { FadingIn } from './motion';
import Row from './Row';

/** A strip across a screen, about all that it shows. */
export default function Banner({ icon, title, style, children }) {
  return (
    <FadingIn>
      <Row wrap role="status" style={[styles.banner, style]}>
        <Icon name={icon} size={18} />
        <AppText variant="small" bold style={!children && styles.alone}>
          {title}
        </AppText>
        {children}
      </Row>
    </FadingIn>
  );
}

const styles = StyleSheet.create({
  alone: { flex: 1 },
  banner: {
    columnGap: space.small,
    paddingVertical: 10,
    paddingHorizontal: space.page,
    backgroundColor: colors.teal,
  },
});

import { StyleSheet } from 'react-native';
import { colors, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import { FadingIn } from './motion';
import Row from './Row';

/** A strip across the top of a screen, about the app as a whole. */
export default function Banner({ icon, title, children }) {
  return (
    <FadingIn>
      <Row wrap role="status" style={styles.banner}>
        <Icon name={icon} />
        <AppText variant="small" bold>
          {title}
        </AppText>
        {children}
      </Row>
    </FadingIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    columnGap: space.small,
    paddingVertical: 10,
    paddingHorizontal: space.page,
    backgroundColor: colors.teal,
  },
});

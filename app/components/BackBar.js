import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** The top of a screen that was opened from another, with its children at the far end. */
export default function BackBar({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon="arrow-left-circle"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Row spread style={styles.rest}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: 0, paddingLeft: space.tight, paddingRight: space.page },
  rest: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { Dense } from '../../../components/form/dense';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import useIsWide from '../../../components/useIsWide';
import { colors, space } from '../../../constants/theme';
import BoardBesideForm from '../../dashboard/board/BoardBesideForm';

const BOARD_FROM = 1260;

/** The form's screen. At a desk it is dense, and where there is room the board of `day` is beside it. */
export default function FormPane({ title, day, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBoard = useWindowDimensions().width >= BOARD_FROM;
  return (
    <Screen fullWidth={hasBoard} placesOfflineBanner={hasBoard}>
      <Dense value={useIsWide()}>
        <View style={styles.sideBySide}>
          {hasBoard && <BoardBesideForm day={day} />}
          <View style={hasBoard ? styles.beside : styles.alone}>
            <Row spread style={styles.bar}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <Button kind="text" label={t('common.cancel')} onPress={() => navigation.goBack()} />
            </Row>
            {children}
          </View>
        </View>
      </Dense>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1 },
  beside: {
    width: '56%',
    minWidth: 724,
    maxWidth: 860,
    borderLeftWidth: 1,
    borderColor: colors.amber,
    backgroundColor: colors.sheet,
  },
  bar: { paddingVertical: space.tight, paddingLeft: space.page, paddingRight: space.small },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { colors, space } from '../../../constants/theme';
import MemberSheet from './MemberSheet';

export default function MemberPanel({ id, onClose }) {
  const { t } = useTranslation();
  return (
    <View role="region" aria-label={t('team.member')} style={styles.panel}>
      <Row spread style={styles.bar}>
        <AppText role="heading" aria-level={2} variant="heading">
          {t('team.member')}
        </AppText>
        <IconButton icon="close" label={t('team.close')} onPress={onClose} />
      </Row>
      <MemberSheet id={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: 400,
    borderLeftWidth: 1,
    borderColor: colors.amber,
    backgroundColor: colors.sheet,
  },
  bar: { paddingVertical: space.medium, paddingLeft: space.page, paddingRight: space.tight },
});

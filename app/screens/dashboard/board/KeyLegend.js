import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import { colors, space } from '../../../constants/theme';
import { capOf, KEYS } from './keys';

export default function KeyLegend() {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <AppText role="heading" aria-level={2} variant="label" tone="muted">
        {t('board.keys.title')}
      </AppText>
      {Object.entries(KEYS).map(([command, keys]) => (
        <Row key={command} style={styles.command}>
          <Fill>
            <AppText variant="small" tone="muted">
              {t(`board.keys.${command}`)}
            </AppText>
          </Fill>
          {keys.map((key) => (
            <AppText key={key} variant="caption" centered style={styles.cap}>
              {capOf(key)}
            </AppText>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.small, paddingHorizontal: space.large },
  command: { columnGap: space.tight },
  cap: {
    minWidth: 28,
    padding: space.tight,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});

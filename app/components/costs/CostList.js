import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import { useCompany } from '../../services/account.service';
import AppText from '../AppText';
import Button from '../Button';
import Fill from '../Fill';
import Icon from '../Icon';
import Touch from '../Touch';
import useSentText from '../useSentText';
import useMoneyFormats from './useMoneyFormats';

function Cost({ cost, onCorrect }) {
  const { t } = useTranslation();
  const formatsIn = useMoneyFormats();
  const what = useSentText()({ cost });
  const words = (
    <>
      <Fill>
        <AppText>{t(`costs.kind.${cost.kind}`)}</AppText>
        {cost.note ? (
          <AppText variant="small" tone="muted">
            {cost.note}
          </AppText>
        ) : null}
      </Fill>
      <AppText bold>{formatsIn(cost.currency).money(cost.amount)}</AppText>
    </>
  );
  if (!onCorrect) return <View style={styles.cost}>{words}</View>;
  return (
    <Touch
      aria-label={t('costs.correct', { what })}
      onPress={() => onCorrect(cost)}
      style={styles.cost}
    >
      {words}
      <Icon name="pencil-outline" size={18} />
    </Touch>
  );
}

/** A ride's costs. Whoever may add or correct one gives `onAdd` or `onCorrect(cost)`. */
export default function CostList({ costs, onAdd, onCorrect }) {
  const { t } = useTranslation();
  // A session that the first release stored has no currency until it is next online.
  const { currency } = useCompany();
  return (
    <View role="group" aria-label={t('costs.title')} style={styles.list}>
      {costs.map((cost) => (
        <Cost key={cost.id} cost={cost} onCorrect={onCorrect} />
      ))}
      {onAdd && currency && (
        <Button kind="text" icon="plus" label={t('costs.add')} onPress={onAdd} style={styles.add} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.small },
  cost: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingVertical: space.small,
    paddingHorizontal: space.medium,
    borderRadius: radius.control,
    backgroundColor: colors.navy,
  },
  add: { alignSelf: 'flex-start', maxWidth: '100%' },
});

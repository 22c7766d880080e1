import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FILTERS } from '../../../../rules/board';
import Row from '../../../components/Row';
import { space } from '../../../constants/theme';
import StatusChip from './StatusChip';

export default function StatusChips({ view: { filter, query, browse }, counts, isWide }) {
  const { t } = useTranslation();
  const chips = (
    <Row
      role="radiogroup"
      aria-label={t('board.filter.label')}
      wrap={isWide}
      style={[styles.chips, isWide && styles.close]}
    >
      {FILTERS.map((name) => (
        <StatusChip
          key={name}
          filter={name}
          count={counts[name]}
          isSelected={name === filter && !query}
          isStacked={isWide}
          browse={browse}
        />
      ))}
    </Row>
  );
  if (isWide) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginBottom: space.tight },
  chips: { columnGap: space.small, paddingHorizontal: space.page },
  close: { columnGap: space.tight, rowGap: space.tight },
});

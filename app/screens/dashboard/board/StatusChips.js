import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FILTERS } from '../../../../rules/board';
import Row from '../../../components/Row';
import { space } from '../../../constants/theme';
import StatusChip from './StatusChip';

// Where one row is too short, half of them wrap together, rather than one by itself.
const HALVES = [FILTERS.slice(0, 5), FILTERS.slice(5)];

export default function StatusChips({ view: { filter, query, browse }, counts, isWide }) {
  const { t } = useTranslation();
  const gaps = isWide ? styles.close : styles.apart;
  const chips = (
    <Row
      role="radiogroup"
      aria-label={t('board.filter.label')}
      wrap={isWide}
      style={[styles.chips, gaps]}
    >
      {HALVES.map((names) => (
        <Row key={names[0]} style={[gaps, { flexGrow: names.length }]}>
          {names.map((name) => (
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
  chips: { paddingHorizontal: space.page },
  apart: { columnGap: space.small },
  close: { columnGap: space.tight, rowGap: space.tight },
});

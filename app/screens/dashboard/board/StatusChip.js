import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import Touch from '../../../components/Touch';
import { colors, radius, size, space, statusColors } from '../../../constants/theme';
import filterName from './filterName';

/** A filter with its live count. Stacked, they all fit a desk's screen and no count shifts them. */
function StatusChip({ filter, count, isSelected, isStacked, browse }) {
  const { t } = useTranslation();
  const name = filterName(filter, t);
  const tone = filter === 'attention' && count > 0 ? 'danger' : 'text';
  const choose = () => browse({ filter });

  if (!isStacked)
    return <Chip label={`${name} ${count}`} tone={tone} selected={isSelected} onPress={choose} />;
  const color = count > 0 ? (statusColors[filter] ?? colors[tone]) : colors.muted;
  return (
    <Touch
      role="radio"
      aria-checked={isSelected}
      onPress={choose}
      style={[styles.stacked, isSelected && styles.selected]}
    >
      <AppText variant="caption" tone={tone} centered>
        {`${name}\n`}
        <AppText bold style={{ color }}>
          {count}
        </AppText>
      </AppText>
    </Touch>
  );
}

export default memo(StatusChip);

const styles = StyleSheet.create({
  stacked: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.amber, backgroundColor: colors.teal },
});

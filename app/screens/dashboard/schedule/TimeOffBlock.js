import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { line } from '../../../../locales/formats';
import { partOfDay } from '../../../../rules/schedule';
import AppText from '../../../components/AppText';
import { colors, space } from '../../../constants/theme';
import { useFormats } from '../../../services/language';
import staysInSight from './staysInSight';

function extentOf({ start, end }, day) {
  if (start <= day.start) return end >= day.end ? 'allDay' : 'until';
  return end >= day.end ? 'from' : 'between';
}

function TimeOffBlock({ timeOff, scale, onOpen }) {
  const { t } = useTranslation();
  const { time } = useFormats();
  const part = partOfDay(timeOff, scale.day);
  if (!part) return null;
  const times = { from: time(timeOff.start), until: time(timeOff.end) };
  return (
    <Pressable
      role="button"
      onPress={() => onOpen({ timeOff })}
      style={[styles.block, scale.boxOf({ ...part, row: 0 })]}
    >
      <AppText variant="caption" tone="muted" numberOfLines={2} style={styles.text}>
        {line(t(`schedule.off.${extentOf(timeOff, scale.day)}`, times), timeOff.note)}
      </AppText>
    </Pressable>
  );
}

export default memo(TimeOffBlock);

const stripes = `repeating-linear-gradient(135deg, ${colors.sheet} 0 6px, transparent 6px 12px)`;

const styles = StyleSheet.create({
  block: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderRadius: space.small,
    backgroundColor: colors.line,
    ...Platform.select({ web: { backgroundImage: stripes } }),
  },
  text: {
    paddingHorizontal: space.tight,
    backgroundColor: colors.sheet,
    ...staysInSight,
  },
});

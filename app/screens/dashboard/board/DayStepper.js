import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { line } from '../../../../locales/formats';
import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { colors, radius, space } from '../../../constants/theme';
import { useFormats } from '../../../services/language';
import DayPicker from './DayPicker';
import Tool from './Tool';

export default function DayStepper({ view: { today, days, span, layout, browse, turnPage } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [first] = days;
  const isWeek = span === 'week';
  const text = line(
    !isWeek && first === today && t('board.today'),
    (isWeek ? [first, days.at(-1)] : days).map(formats.day).join(' – '),
  );

  return (
    <Row style={styles.row}>
      <Fill style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          tone="muted"
          label={t(`board.previous.${span}`)}
          onPress={() => turnPage(-1)}
        />
        <DayPicker
          label={`${t('board.date')}: ${text}`}
          value={first}
          onChange={(date) => browse({ date })}
          style={styles.picker}
        >
          <AppText variant={isWeek ? 'small' : 'body'} bold centered>
            {text}
          </AppText>
        </DayPicker>
        <IconButton
          icon="chevron-right"
          tone="muted"
          label={t(`board.next.${span}`)}
          onPress={() => turnPage(1)}
        />
      </Fill>
      {layout === 'list' && (
        <Tool
          role="switch"
          aria-checked={isWeek}
          isOn={isWeek}
          label={t('board.week')}
          onPress={() => browse({ span: isWeek ? 'day' : 'week' })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.small, alignItems: 'stretch' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  picker: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});

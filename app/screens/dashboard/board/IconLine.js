import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { space } from '../../../constants/theme';

/** One line of a row, after a small icon. `meaning` puts the icon into words, if it adds any. */
export default function IconLine({ icon, meaning, text, tone = 'muted', iconTone = tone, bold }) {
  return (
    <View style={styles.line}>
      {icon && (
        <View role={meaning && 'img'} aria-label={meaning}>
          <Icon name={icon} tone={iconTone} size={15} />
        </View>
      )}
      <AppText variant="small" tone={tone} bold={bold} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.tight, flexShrink: 1 },
  text: { flexShrink: 1 },
});

import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Fill from '../../../../components/Fill';
import Row from '../../../../components/Row';
import { colors, radius, space } from '../../../../constants/theme';

/** A link or a command, with a button that copies it. */
export default function Copyable({ text }) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(null);
  const isCopied = copied === text;
  return (
    <Row style={styles.box}>
      <Fill>
        <AppText variant="caption" selectable style={styles.text}>
          {text}
        </AppText>
      </Fill>
      <Button
        kind="text"
        label={t(isCopied ? 'team.copied' : 'team.copy')}
        onPress={async () => (await setStringAsync(text)) && setCopied(text)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    columnGap: space.tight,
    paddingLeft: space.medium,
    paddingRight: space.tight,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  text: { paddingVertical: space.small, fontFamily: 'ui-monospace, Menlo, Consolas, monospace' },
});

import { useRef, useState } from 'react';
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
  const shown = useRef(null);

  // Plain HTTP has no Clipboard API, and a dialog's hold on the focus defeats expo-clipboard's
  // way around that: it reports success and copies nothing.
  function copy() {
    window.getSelection().selectAllChildren(shown.current);
    if (document.execCommand('copy')) setCopied(text);
  }

  return (
    <Row style={styles.box}>
      <Fill>
        <AppText ref={shown} variant="caption" selectable style={styles.text}>
          {text}
        </AppText>
      </Fill>
      <Button kind="text" label={t(copied === text ? 'team.copied' : 'team.copy')} onPress={copy} />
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

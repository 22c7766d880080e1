import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { renderSVG } from 'uqr';
import { radius } from '../../../../constants/theme';

// The blank margin that the QR standard asks for, in squares.
const QUIET_ZONE = 4;

export default function QrCode({ link }) {
  const { t } = useTranslation();
  const svg = useMemo(() => renderSVG(link, { border: QUIET_ZONE }), [link]);
  return (
    <Image
      aria-label={t('team.qrCode')}
      source={{ uri: `data:image/svg+xml,${encodeURIComponent(svg)}` }}
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: { width: 220, height: 220, alignSelf: 'center', borderRadius: radius.control },
});

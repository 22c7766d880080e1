import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { splitAtPhones } from '../../../../rules/phoneText';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Callout from '../../../components/Callout';
import ErrorMessage from '../../../components/ErrorMessage';
import { space } from '../../../constants/theme';
import { useCompany } from '../../../services/account.service';
import useDialer from './useDialer';

const BRIEF_LINES = 5;
const BRIEF_LENGTH = 240;

const isLong = (text) => text.length > BRIEF_LENGTH || text.split('\n').length > BRIEF_LINES + 1;

/** Notes, in which a phone number calls. `isBrief` folds long ones until they are asked for. */
export default function Notes({ label, text = '', isBrief }) {
  const { t } = useTranslation();
  const { country } = useCompany();
  const dialer = useDialer();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const parts = useMemo(() => splitAtPhones(text, country), [text, country]);
  const isFolded = isBrief && !isUnfolded && isLong(text);

  const link = (phone, key) => (
    <AppText
      key={key}
      role="link"
      tone="amber"
      onPress={() => dialer.run(phone)}
      style={styles.phone}
    >
      {phone}
    </AppText>
  );

  if (!text) return null;
  return (
    <Callout>
      {label && (
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
      )}
      <AppText selectable={!isFolded} numberOfLines={isFolded ? BRIEF_LINES : undefined}>
        {parts.map((part, index) => (part.isPhone ? link(part.text, index) : part.text))}
      </AppText>
      {isFolded && (
        <Button
          kind="text"
          icon="chevron-down"
          label={t('trips.allNotes')}
          onPress={() => setIsUnfolded(true)}
          style={styles.unfold}
        />
      )}
      <ErrorMessage error={dialer.error} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  phone: { textDecorationLine: 'underline' },
  unfold: { marginVertical: -space.small },
});

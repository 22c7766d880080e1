import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ErrorMessage from '../../../components/ErrorMessage';
import Fill from '../../../components/Fill';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import useDialer from './useDialer';

/** Someone on a trip, with lines about them and, given a `phone`, a button to call. */
export default function Person({ label, name, tone, details = [], phone, children }) {
  const { t } = useTranslation();
  const dialer = useDialer();
  return (
    <>
      <Row>
        <Fill>
          {label && (
            <AppText variant="label" tone="muted">
              {label}
            </AppText>
          )}
          <AppText variant={label ? 'body' : 'heading'} tone={tone} bold>
            {name}
          </AppText>
          {children}
          {details.filter(Boolean).map((detail) => (
            <AppText key={detail} variant="small" tone="muted" selectable>
              {detail}
            </AppText>
          ))}
        </Fill>
        {phone ? (
          <IconButton
            icon="phone"
            tone="amber"
            label={t('detail.call', { name })}
            onPress={() => dialer.run(phone)}
          />
        ) : null}
      </Row>
      <ErrorMessage error={dialer.error} />
    </>
  );
}

import AppText from '../../../components/AppText';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';

/** A label and its amount, with any children between them. */
export default function AmountRow({ label, detail, text, isMain, tone, children }) {
  const variant = isMain ? 'heading' : 'body';
  return (
    <Row>
      <Fill>
        <AppText variant={variant} tone={tone}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </Fill>
      {children}
      <AppText variant={variant} tone={tone}>
        {text}
      </AppText>
    </Row>
  );
}

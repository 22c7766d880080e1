import AppText from '../../components/AppText';
import Fill from '../../components/Fill';
import Initials from '../../components/Initials';
import Row from '../../components/Row';

/** Who a page is about: their name, over one line for each of `details` that isn't empty. */
export default function Identity({ name, details }) {
  return (
    <Row>
      <Initials name={name} />
      <Fill>
        <AppText variant="heading">{name}</AppText>
        {details.filter(Boolean).map((detail) => (
          <AppText key={detail} variant="small" tone="muted" selectable>
            {detail}
          </AppText>
        ))}
      </Fill>
    </Row>
  );
}

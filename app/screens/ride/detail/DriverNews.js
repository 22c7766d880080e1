import { awaitsDriver, changesOf } from '../../../../rules/ride/seen';
import OfficeNews from '../../../components/OfficeNews';

/** Opening the trip cleared the changes that the `opened` copy had, but they stay here to be read. */
export default function DriverNews({ ride, opened }) {
  if (!opened) return awaitsDriver(ride) ? null : <OfficeNews ride={ride} />;
  const { status, ...fields } = changesOf(opened);
  const changes = ride.status === opened.status ? changesOf(opened) : fields;
  return <OfficeNews ride={ride} changes={changes} isSeen />;
}

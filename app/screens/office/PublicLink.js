import { openPage } from '../../device/links';
import SettingsRow from '../settings/SettingsRow';
import Inset from './Inset';
import Copyable from './team/phones/Copyable';
import usePhoneAddress from './team/phones/usePhoneAddress';

/** A row that opens a page meant for customers, over its address to copy. */
export default function PublicLink({ label, path }) {
  const link = usePhoneAddress().linkTo(path);
  return (
    <>
      <SettingsRow icon="open-in-new" label={label} onPress={() => openPage(link)} />
      <Inset>
        <Copyable text={link} />
      </Inset>
    </>
  );
}

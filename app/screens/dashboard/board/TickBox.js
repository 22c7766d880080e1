import Icon from '../../../components/Icon';

export const TICK_BOX_SIZE = 22;

/** Shown on each row while the list is being selected from. */
export default function TickBox({ isTicked }) {
  if (isTicked === undefined) return null;
  return (
    <Icon
      name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      tone={isTicked ? 'amber' : 'muted'}
      size={TICK_BOX_SIZE}
    />
  );
}

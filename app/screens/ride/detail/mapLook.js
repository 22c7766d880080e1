import { colors, radius, statusColors } from '../../../constants/theme';

export const MAP_FRAME = { aspectRatio: 2, borderRadius: radius.card, overflow: 'hidden' };

export const pinColorOf = ({ kind }) =>
  kind === 'driver' ? statusColors.in_progress : colors.amber;

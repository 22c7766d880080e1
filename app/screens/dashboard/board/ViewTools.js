import { useTranslation } from 'react-i18next';
import Switcher from '../../../components/Switcher';
import { useFleet } from '../../../services/planning.service';
import Tool from './Tool';
import { LANE_KINDS, LAYOUTS } from './useBoardView';

export function LayoutSwitcher({ view: { layout, show }, style }) {
  const { t } = useTranslation();
  return (
    <Switcher
      label={t('schedule.layout.label')}
      options={LAYOUTS.map((value) => ({ value, label: t(`schedule.layout.${value}`) }))}
      value={layout}
      onChange={(view) => show({ view })}
      style={style}
    />
  );
}

/** A firm without cars never meets it. */
export function LanesSwitcher({ view }) {
  const { t } = useTranslation();
  if (useFleet().cars.size === 0) return null;
  return (
    <Switcher
      label={t('schedule.lanes.label')}
      options={LANE_KINDS.map((value) => ({ value, label: t(`schedule.lanes.${value}`) }))}
      value={view.lanes}
      onChange={(lanes) => view.show({ lanes })}
    />
  );
}

export function ZoomSwitch({ view: { zoom, show } }) {
  const { t } = useTranslation();
  const isOn = zoom === 'day';
  return (
    <Tool
      role="switch"
      aria-checked={isOn}
      isOn={isOn}
      label={t('schedule.wholeDay')}
      onPress={() => show({ zoom: isOn ? 'hours' : 'day' })}
    />
  );
}

export function SelectSwitch({ isOn, iconOnly, onSelect }) {
  const { t } = useTranslation();
  return (
    <Tool
      aria-pressed={isOn}
      iconOnly={iconOnly}
      isOn={isOn}
      icon="checkbox-multiple-marked-outline"
      label={t('schedule.select.start')}
      onPress={() => onSelect(isOn ? null : [])}
    />
  );
}

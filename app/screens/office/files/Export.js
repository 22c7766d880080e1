import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateFields } from '../../../../locales/index';
import { check } from '../../../../rules/input/check';
import { periodInput } from '../../../../rules/input/period';
import { addDays } from '../../../../rules/time';
import BackBar from '../../../components/BackBar';
import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import ErrorMessage from '../../../components/ErrorMessage';
import FieldRow from '../../../components/form/FieldRow';
import MomentField from '../../../components/form/MomentField';
import Screen from '../../../components/Screen';
import Scroll from '../../../components/Scroll';
import useAttempt from '../../../components/useAttempt';
import { saveFile } from '../../../device/files';
import { useToday } from '../../../services/clock.service';
import { useFileCalls } from '../../../services/files.service';
import SettingsGroup from '../../settings/SettingsGroup';
import SettingsRow from '../../settings/SettingsRow';

const TABLES = [
  { name: 'rides', icon: 'format-list-bulleted' },
  { name: 'hours', icon: 'steering' },
  { name: 'invoices', icon: 'receipt-text-outline' },
  { name: 'customers', icon: 'account-box-outline', period: {} },
];

function monthOf(day) {
  const firstOf = (other) => `${other.slice(0, 8)}01`;
  return { from: firstOf(day), to: addDays(firstOf(addDays(firstOf(day), 31)), -1) };
}

const periodsAround = (today) => ({
  lastMonth: monthOf(addDays(monthOf(today).from, -1)),
  thisMonth: monthOf(today),
  future: { from: today, to: '' },
  everything: { from: '', to: '' },
});

function Table({ name, icon, period }) {
  const { t } = useTranslation();
  const { exportFile } = useFileCalls();
  const what = t(`files.kind.${name}`);
  const download = useAttempt(async () => {
    const title = [what, period.from, period.to].filter(Boolean).join(' ');
    saveFile(await exportFile(name, period), `${title}.csv`);
  });
  return (
    <>
      <SettingsRow icon={icon} label={what} hint={t(`files.export.about.${name}`)}>
        <Button
          kind="text"
          label={t('files.export.download')}
          aria-label={t('files.export.downloadOf', { what })}
          busy={download.isRunning}
          disabled={!period}
          onPress={download.run}
        />
      </SettingsRow>
      <ErrorMessage error={download.error} />
    </>
  );
}

export default function Export() {
  const { t } = useTranslation();
  const periods = periodsAround(useToday());
  const [typed, setTyped] = useState(periods.thisMonth);
  const { value: period, refusal } = check(periodInput, typed);
  const faults = translateFields(refusal?.fields ?? {}, t);
  return (
    <Screen>
      <BackBar title={t('files.export.title')} />
      <Scroll>
        <Choices
          label={t('files.export.period')}
          options={Object.keys(periods).map((value) => ({
            value,
            label: t(`files.export.${value}`),
          }))}
          value={Object.keys(periods).find((name) => dequal(periods[name], typed))}
          onChange={(name) => setTyped(periods[name])}
        />
        <FieldRow least={140}>
          {['from', 'to'].map((end) => (
            <MomentField
              key={end}
              mode="date"
              label={t(`files.export.${end}`)}
              value={typed[end]}
              error={faults[end]}
              onChange={(day) => setTyped({ ...typed, [end]: day })}
            />
          ))}
        </FieldRow>
        <SettingsGroup>
          {TABLES.map((table) => (
            <Table key={table.name} period={period} {...table} />
          ))}
        </SettingsGroup>
      </Scroll>
    </Screen>
  );
}

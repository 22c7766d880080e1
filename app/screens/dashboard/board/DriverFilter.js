import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canDrive } from '../../../../rules/access';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import IconButton from '../../../components/IconButton';
import { useMembersQuery } from '../../../services/team.service';
import DriverList from '../../ride/DriverList';
import Tool from './Tool';

/** Disabled drivers are offered too, since their rides have to be found and given to others. */
export default function DriverFilter({ view: { driverId, browse }, iconOnly }) {
  const { t } = useTranslation();
  const { data: members = [] } = useMembersQuery();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const options = [
    { value: '', label: t('board.allDrivers') },
    ...members.filter(canDrive).map(({ id, displayName, active }) => ({
      value: id,
      label: displayName,
      hint: !active && t('detail.contact.disabled'),
    })),
  ];
  const chosen = options.find(({ value }) => value === driverId)?.label ?? t('common.driver');

  function choose(driver) {
    close();
    browse({ driver });
  }

  return (
    <>
      {iconOnly ? (
        <IconButton
          icon="steering"
          tone={driverId ? 'amber' : 'text'}
          label={t('board.byDriver')}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Tool
          icon="steering"
          label={chosen}
          aria-label={`${t('board.byDriver')}: ${chosen}`}
          isOn={Boolean(driverId)}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Dialog
          title={t('board.byDriver')}
          scrolls={false}
          onClose={close}
          actions={<Button kind="text" label={t('common.cancel')} onPress={close} />}
        >
          <DriverList options={options} onChoose={choose} />
        </Dialog>
      )}
    </>
  );
}

import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { isFinished } from '../../../../rules/status';
import BoardBar from './BoardBar';
import SelectionDialog from './SelectionDialog';

/** What can be done with the selected rides. Its `ref` has `assign()`. */
export default function SelectionBar({ ref, selection: { rides, select }, listed }) {
  const { t } = useTranslation();
  // The rides as they were when the dialog opened, so that a later change to one refuses it.
  const [opened, setOpened] = useState(null);
  const isEmpty = rides.length === 0;
  const open = (act) => isEmpty || setOpened({ act, rides });
  useImperativeHandle(ref, () => ({ assign: () => open('assign') }));

  const unfinished = listed.filter((ride) => !isFinished(ride));
  const hasAll = !isEmpty && rides.length >= unfinished.length;
  return (
    <BoardBar title={t('schedule.select.count', { count: rides.length })}>
      <Button
        kind="text"
        label={t(hasAll ? 'schedule.select.none' : 'schedule.select.all')}
        onPress={() => select(hasAll ? [] : unfinished)}
      />
      <Row wrap>
        <Button
          kind="danger"
          label={t('schedule.select.cancel')}
          disabled={isEmpty}
          onPress={() => open('cancel')}
        />
        <Button
          label={t('schedule.select.assign')}
          disabled={isEmpty}
          onPress={() => open('assign')}
        />
      </Row>
      {opened && (
        <SelectionDialog
          {...opened}
          onClose={() => setOpened(null)}
          onSaved={(left) => select(left.length > 0 ? left : null)}
        />
      )}
    </BoardBar>
  );
}

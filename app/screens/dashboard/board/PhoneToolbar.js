import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { space } from '../../../constants/theme';
import BoardTitle from './BoardTitle';
import DayStepper from './DayStepper';
import DriverFilter from './DriverFilter';
import PrintButton from './PrintButton';
import SearchBox from './SearchBox';
import { LanesSwitcher, LayoutSwitcher, SelectSwitch } from './ViewTools';

function PhoneToolbar({ view, searchBox, isSelecting, onSelect, onSuggest, onNow }) {
  const { t } = useTranslation();
  const [wantsSearch, setWantsSearch] = useState(false);
  return (
    <View style={styles.toolbar}>
      <Row spread style={styles.tight}>
        <BoardTitle style={styles.title} />
        <Row style={[styles.tight, styles.icons]}>
          {view.layout === 'schedule' && (
            <IconButton
              icon="auto-fix"
              tone="amber"
              label={t('planning.suggest.start')}
              onPress={onSuggest}
            />
          )}
          <IconButton icon="clock-outline" label={t('board.jumpToNow')} onPress={onNow} />
          <DriverFilter view={view} iconOnly />
          <IconButton
            icon="magnify"
            label={t('common.search')}
            onPress={() => setWantsSearch(true)}
          />
        </Row>
      </Row>
      {wantsSearch || view.query ? (
        <SearchBox
          inputRef={searchBox}
          view={view}
          autoFocus={wantsSearch}
          onClose={() => setWantsSearch(false)}
        />
      ) : (
        <DayStepper view={view} />
      )}
      <Row wrap style={styles.close}>
        <LayoutSwitcher view={view} style={styles.grows} />
        {view.layout === 'schedule' ? (
          <LanesSwitcher view={view} />
        ) : (
          <>
            <SelectSwitch isOn={isSelecting} onSelect={onSelect} />
            <PrintButton view={view} />
          </>
        )}
      </Row>
      {view.driverId && !view.query ? <DriverFilter view={view} /> : null}
    </View>
  );
}

export default memo(PhoneToolbar);

const styles = StyleSheet.create({
  toolbar: { gap: space.small, paddingHorizontal: space.page, paddingVertical: space.small },
  tight: { columnGap: 0, rowGap: 0 },
  title: { flexGrow: 1, minWidth: 0 },
  close: { columnGap: space.small },
  grows: { flexGrow: 1 },
  icons: { marginRight: -space.medium },
});

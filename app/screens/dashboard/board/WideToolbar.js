import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import { space } from '../../../constants/theme';
import BoardTitle from './BoardTitle';
import { useHasRouteColumn } from './columns';
import DayStepper from './DayStepper';
import DriverFilter from './DriverFilter';
import PrintButton from './PrintButton';
import SearchBox from './SearchBox';
import Tool from './Tool';
import { LanesSwitcher, LayoutSwitcher, SelectSwitch, ZoomSwitch } from './ViewTools';

function WideToolbar({ view, searchBox, isSelecting, onSelect, onSuggest, onNow, onBook }) {
  const { t } = useTranslation();
  const iconOnly = !useHasRouteColumn();
  return (
    <View style={styles.toolbar}>
      <Row wrap style={styles.tools}>
        <BoardTitle />
        <LayoutSwitcher view={view} />
        <Fill least={200}>
          <SearchBox inputRef={searchBox} view={view} />
        </Fill>
        <Button icon="plus" label={t('board.newRide')} onPress={onBook} />
      </Row>
      <Row wrap style={styles.tools}>
        <Fill least={300}>
          <DayStepper view={view} />
        </Fill>
        <Tool
          icon="clock-outline"
          iconOnly={iconOnly}
          label={t('board.now')}
          aria-label={t('board.jumpToNow')}
          onPress={onNow}
        />
        <DriverFilter view={view} iconOnly={iconOnly && !view.driverId} />
        {view.layout === 'schedule' ? (
          <>
            <Tool icon="auto-fix" label={t('planning.suggest.start')} onPress={onSuggest} />
            <ZoomSwitch view={view} />
            <LanesSwitcher view={view} />
          </>
        ) : (
          <SelectSwitch iconOnly={iconOnly} isOn={isSelecting} onSelect={onSelect} />
        )}
        <PrintButton view={view} />
      </Row>
    </View>
  );
}

export default memo(WideToolbar);

const styles = StyleSheet.create({
  toolbar: { gap: space.small, padding: space.page, paddingBottom: space.small },
  tools: { columnGap: space.small },
});

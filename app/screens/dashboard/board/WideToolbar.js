import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Fill from '../../../components/Fill';
import Row from '../../../components/Row';
import { space } from '../../../constants/theme';
import BoardTitle from './BoardTitle';
import DayStepper from './DayStepper';
import DriverFilter from './DriverFilter';
import SearchBox from './SearchBox';
import Tool from './Tool';

function WideToolbar({ view, searchBox, onNow, onBook }) {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <Row>
        <BoardTitle />
        <Fill>
          <SearchBox inputRef={searchBox} view={view} />
        </Fill>
        <Button icon="plus" label={t('board.newRide')} onPress={onBook} />
      </Row>
      <Row wrap style={styles.tools}>
        <Fill least={320}>
          <DayStepper view={view} />
        </Fill>
        <Tool
          icon="clock-outline"
          label={t('board.now')}
          aria-label={t('board.jumpToNow')}
          onPress={onNow}
        />
        <DriverFilter view={view} />
      </Row>
    </View>
  );
}

export default memo(WideToolbar);

const styles = StyleSheet.create({
  toolbar: { gap: space.small, padding: space.page, paddingBottom: space.small },
  tools: { columnGap: space.small },
});

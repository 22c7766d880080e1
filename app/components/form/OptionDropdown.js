import { useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { colors, radius, size, space } from '../../constants/theme';

const LIST_MARGIN = 0.1;

/** Mid-screen: on a tablet or desktop the library would squeeze the list in under its field. */
function useListFrame(count, isSearched) {
  const screen = useWindowDimensions();
  const width = Math.min(size.dialog, screen.width - 2 * space.page);
  const margin = screen.height * LIST_MARGIN;
  // A list that is searched starts high, clear of the keyboard.
  const top = isSearched ? margin : Math.max(margin, (screen.height - count * size.touch) / 2);
  return { top, left: (screen.width - width) / 2, width, maxHeight: screen.height - top - margin };
}

/** A picker's list. The dropdown's own button can't be given a role, so it only anchors the list. */
export default function OptionDropdown({
  isOpen,
  label,
  options,
  value,
  search,
  renderOption,
  onOpen,
  onPick,
  onClose,
}) {
  const dropdown = useRef(null);
  const listFrame = useListFrame(options.length, search);
  // The dropdown writes an index onto each item.
  const items = useMemo(() => options.map((option) => ({ ...option })), [options]);
  useEffect(() => {
    if (isOpen) dropdown.current.open();
    else dropdown.current.close();
  }, [isOpen]);

  return (
    <View aria-hidden style={styles.anchor}>
      <Dropdown
        ref={dropdown}
        mode="auto"
        dropdownPosition="bottom"
        data={items}
        value={value}
        labelField="label"
        valueField="value"
        accessibilityLabel={label}
        onChange={onPick}
        onFocus={onOpen}
        onBlur={onClose}
        autoScroll={false}
        search={Boolean(search)}
        renderInputSearch={() => <View style={styles.search}>{search}</View>}
        renderItem={renderOption}
        flatListProps={{ role: 'menu', accessibilityLabel: label }}
        activeColor={colors.teal}
        backgroundColor={colors.backdrop}
        containerStyle={[styles.list, listFrame]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    ...StyleSheet.absoluteFill,
    ...Platform.select({ web: { visibility: 'hidden' }, default: { opacity: 0 } }),
  },
  list: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.amber,
    backgroundColor: colors.sheet,
  },
  search: { padding: space.medium },
});

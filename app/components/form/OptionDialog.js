import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Button from '../Button';
import Dialog from '../Dialog';

/** A picker's list for a phone's screen reader, with each option an element of its own. */
export default function OptionDialog({ isOpen, label, options, search, renderOption, onClose }) {
  const { t } = useTranslation();
  if (!isOpen) return null;
  return (
    <Dialog
      title={label}
      scrolls={false}
      onClose={onClose}
      actions={<Button kind="text" label={t('common.cancel')} onPress={onClose} />}
    >
      {search}
      <FlatList
        role="menu"
        data={options}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => renderOption(item)}
      />
    </Dialog>
  );
}

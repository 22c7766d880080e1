import { useTranslation } from 'react-i18next';
import { columnLabel } from '../../../../locales/columnLabel';
import { doubledField, IMPORT_FIELDS } from '../../../../rules/files/columns';
import FieldRow from '../../../components/form/FieldRow';
import FormSection from '../../../components/form/FormSection';
import SelectField from '../../../components/form/SelectField';

/** How each column was matched. Giving one a field takes that field from the column that had it. */
export default function ColumnChoices({
  kind,
  columns,
  chosen = columns.map(({ field }) => field),
  onChange,
}) {
  const { t } = useTranslation();
  const options = [
    { value: '', label: t('files.import.leaveOut') },
    ...IMPORT_FIELDS[kind].map((value) => ({ value, label: columnLabel(value, t) })),
  ];
  const choose = (place, field) =>
    onChange(
      chosen.map((other) => (doubledField([other, field]) ? null : other)).with(place, field),
    );
  return (
    <FormSection title={t('files.import.columns')}>
      <FieldRow least={200}>
        {columns.map(({ header, example }, place) =>
          header || example ? (
            <SelectField
              key={place}
              label={header || t('files.unnamed', { number: place + 1 })}
              hint={example}
              options={options}
              value={chosen[place] ?? ''}
              onChange={(field) => choose(place, field)}
            />
          ) : null,
        )}
      </FieldRow>
    </FormSection>
  );
}

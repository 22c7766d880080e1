import { useLatest } from '../../services/latest';
import useForm from './useForm';

/** A plain value as its field holds it. */
export const asTyped = (value) => (typeof value === 'number' ? String(value) : (value ?? ''));

export const typedValues = (record, names) =>
  Object.fromEntries(names.map((name) => [name, asTyped(record[name])]));

/**
 * `useForm` for a record that has no version: it is fetched from `urlOf(id)` before each save, to
 * see what others have changed. `valuesOf(record)` fills in the form, from `blank` for a new one.
 */
export default function useRecordForm(record, { blank, urlOf, valuesOf, ...options }) {
  const latest = useLatest();
  return useForm({
    stored: record,
    initialValues: valuesOf(record ?? blank),
    async load({ id, stored: known, isInDoubt }) {
      const stored = (known || isInDoubt) && (await latest(urlOf(known?.id ?? id)));
      return stored && { stored, values: valuesOf(stored) };
    },
    ...options,
  });
}

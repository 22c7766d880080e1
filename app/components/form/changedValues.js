import { dequal } from 'dequal/lite';

/** Only what was edited, so that saving doesn't undo what someone else changed meanwhile. */
export default function changedValues(before, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !dequal(value, before[name])),
  );
}

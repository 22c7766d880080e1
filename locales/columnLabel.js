/** A column's header in an export, and its name in an import. A ride's field needs no words of its own here. */
export function columnLabel(field, t) {
  const label = t([
    `files.column.${field}`,
    `ride.field.${field}`,
    `ride.status.${field}`,
    `costs.kind.${field}`,
  ]);
  return label[0].toUpperCase() + label.slice(1);
}

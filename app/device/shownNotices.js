let record;

/** Changes this device's record of what it has shown, in one step. */
export async function changeShown(change) {
  record = change(record);
}

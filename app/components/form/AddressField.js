import TextField from './TextField';

export const BLANK_ADDRESS = { text: '', lat: null, lng: null };

/** An Address. Typing clears its coordinates, which belonged to the text as it was. */
export default function AddressField({ value, onChange, ...field }) {
  return (
    <TextField
      kind="name"
      value={value.text}
      onChange={(text) => onChange({ ...BLANK_ADDRESS, text })}
      {...field}
    />
  );
}

/** Only a browser reports keys that are pressed outside a text field. */
export default function useBoardKeys() {}

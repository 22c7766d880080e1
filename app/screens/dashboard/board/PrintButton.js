/** Printing is the browser's. */
export default function PrintButton() {
  return null;
}

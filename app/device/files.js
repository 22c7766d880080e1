// Files in a browser. Only the web app's office screens use them.

/** Shows the browser's file chooser, and calls `onChosen(file)` unless it is cancelled. */
export function chooseFile(accept, onChosen) {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  // A copy, so that what is imported is what was previewed, whatever becomes of the file.
  input.onchange = async () =>
    onChosen(new File([await input.files[0].arrayBuffer()], input.files[0].name));
  input.click();
}

export function saveFile(blob, name) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads it only once its question has been answered.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

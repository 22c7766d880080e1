const THIS_COMPUTER = /^((.+\.)?localhost\.?|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;

/** How a phone gets to the server at this URL: over `https`, over plain `http`, or `never`. */
export function reachOf({ hostname, protocol }) {
  if (THIS_COMPUTER.test(hostname)) return 'never';
  return protocol === 'https:' ? 'https' : 'http';
}

/** The domain name in what someone typed or pasted, safe to put in a shell command; else null. */
export function domainIn(text) {
  const [name] = text
    .trim()
    .toLowerCase()
    .replace(/^https?:\/\//, '')
    .split('/');
  return /^[a-z\d][a-z\d-]*(\.[a-z\d-]+)+$/.test(name) ? name : null;
}

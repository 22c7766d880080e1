// A link that an operator sets, with {blanks} that are filled in for each use.

// A browser's address bar encodes the braces.
const BLANK = /(?:\{|%7B)(\w+)(?:\}|%7D)/gi;
const HAS_SCHEME = /^[a-z][a-z\d+-]*:/i;
// A plain host name, so that neither a login nor a blank can disguise where the link leads.
const WEB_PAGE = /^https:\/\/[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#]\S*)?$/iu;

export const blanksOf = (link) =>
  Array.from(link.matchAll(BLANK), ([, name]) => name.toLowerCase());

export const withScheme = (link) => (!link || HAS_SCHEME.test(link) ? link : `https://${link}`);

export const isWebPage = (link) => WEB_PAGE.test(link) && URL.canParse(link);

export const fillBlanks = (link, valueOf) =>
  link.replace(BLANK, (_, name) => encodeURIComponent(valueOf(name.toLowerCase())));

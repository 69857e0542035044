/** The server's address as the public reaches it, for links that leave the app. */
export const publicOrigin = (settings, request) =>
  settings.publicUrl ?? `${request.protocol}://${request.host}`;

/** The language that the link names, or else the caller's first. */
export const requestLocale = ({query, headers}) =>
  /^ar\b/i.test(query?.lang ?? headers['accept-language']) ? 'ar' : 'en';

/** A browser that opens a link asks for XHTML too. Plain HTML is no sign: Java's HTTP client lists that by default. */
export const wantsPage = ({headers}) =>
  Boolean(headers.accept?.includes('application/xhtml+xml'));

import { parseCookie } from 'cookie';

function buildCookieOptions({ publicUrl }) {
  return { path: '/staff', httpOnly: true, sameSite: 'lax', secure: publicUrl.startsWith('https:') };
}

export function readCookie(request, name) {
  return parseCookie(request.headers.cookie ?? '')[name];
}

export function setCookie({ config }, response, name, value) {
  response.cookie(name, value, buildCookieOptions(config));
}

export function clearCookie({ config }, response, name) {
  response.clearCookie(name, buildCookieOptions(config));
}

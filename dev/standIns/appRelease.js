// It sends no App-Version header, which in a browser would add a CORS preflight to every request.
export const appRelease = { platform: 'ios', version: '2.0.0', buildNumber: '0', requestHeaders: {} };

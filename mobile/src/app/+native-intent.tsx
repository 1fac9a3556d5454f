/** expo-auth-session consumes the OAuth redirect, but on Android the router receives it too. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return /(^|[/:])oauth-callback([?#]|$)/.test(path) ? null : path;
}

/** Mounted while an account is signed in. */
export function NotificationEffects(): null {
  return null;
}

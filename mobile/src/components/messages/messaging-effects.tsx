/** Mounted while an account is signed in. */
export function MessagingEffects(): null {
  return null;
}

/** Returns the address bar to the app's root, so that the next user starts on their Home. */
export function resetUrl(): void {
  window.history.replaceState(null, '', `${process.env.EXPO_BASE_URL ?? ''}/`);
}

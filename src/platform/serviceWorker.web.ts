/** Lets the web build load offline. Browsers offer service workers only on HTTPS and localhost. */
export function registerServiceWorker(): void {
  void navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/sw.js`);
}

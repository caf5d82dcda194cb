/** Lets the web build load offline. Browsers offer service workers only on HTTPS and localhost. */
export function registerServiceWorker(): void {
  const basePath = process.env.EXPO_BASE_URL;
  // Home's address has no trailing slash, so the default scope would exclude it.
  void navigator.serviceWorker?.register(`${basePath}/sw.js`, { scope: basePath });
}

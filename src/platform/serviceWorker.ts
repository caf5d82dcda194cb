/** A phone app is installed with its bundle, so it starts offline without a service worker. */
export function registerServiceWorker(): void {}

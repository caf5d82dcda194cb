/** The API server also serves the web build. */
export function getApiUrl(): string {
  return window.location.origin;
}

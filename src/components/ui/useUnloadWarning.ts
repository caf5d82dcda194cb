/** Phones have no page to unload; the browser implementation is in the `.web.ts` file. */
export function useUnloadWarning(_isEnabled: boolean): void {}

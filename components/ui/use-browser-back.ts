/** While `held`, turns the browser's Back into a call to `onBack`. Phones have no such button. */
export function useBrowserBack(_held: boolean, _onBack: () => void): void {}

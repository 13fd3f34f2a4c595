import type { useBackButton as usePhoneBackButton } from './use-back-button';

/** A page cannot hold back the browser's own button. */
export const useBackButton: typeof usePhoneBackButton = () => {};

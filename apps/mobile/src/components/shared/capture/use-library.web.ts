import type * as Phone from './use-library';
import { useSystemPicker } from './use-system-picker';

export const useLibrary: typeof Phone.useLibrary = (request) => ({
  open: useSystemPicker(request),
  overlay: null,
});

import { FONT_FILES } from './font-files';
import type * as Phone from './use-app-fonts';

// Asked for while storage opens, so that the first screen is laid out once. Here each file is an address.
for (const [family, address] of Object.entries(FONT_FILES)) {
  const face = new FontFace(family, `url("${address}")`, { display: 'swap' });
  document.fonts.add(face);
  // Without it, the browser's own font serves.
  face.load().catch(() => undefined);
}

export const useAppFonts: typeof Phone.useAppFonts = () => true;

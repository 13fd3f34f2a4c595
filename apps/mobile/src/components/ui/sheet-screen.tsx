import { View } from 'react-native';
import { SheetPanel, type PanelContent } from './sheet-panel';

/** A route that looks like a sheet. */
export function SheetScreen(panel: PanelContent) {
  return (
    <View role="dialog" aria-modal aria-label={panel.title} className="flex-1">
      <SheetPanel tall {...panel} />
    </View>
  );
}

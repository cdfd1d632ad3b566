import { act, renderHook } from '@testing-library/react-native';
import { RuntimeContext, SheetContext } from '../context/contexts.js';
import { closeSheets, createOverlayStore, openSheet, selectTopmostSheetId } from '../store/overlays.js';
import { useValueBeforeClosing } from './useOverlays.js';

test('useValueBeforeClosing follows the value until the sheet starts to close', () => {
  const overlayStore = createOverlayStore();
  openSheet(overlayStore, {});
  const sheetId = selectTopmostSheetId(overlayStore.getState());
  const Wrapper = ({ children }) => (
    <RuntimeContext value={{ overlayStore }}>
      <SheetContext value={{ sheetId }}>{children}</SheetContext>
    </RuntimeContext>
  );
  const { result, rerender } = renderHook(useValueBeforeClosing, { initialProps: 'initial', wrapper: Wrapper });

  rerender('changed while open');
  expect(result.current).toBe('changed while open');
  act(() => closeSheets(overlayStore, [sheetId]));
  rerender('saved');
  expect(result.current).toBe('changed while open');
});

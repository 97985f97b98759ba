import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

// `accessibilityViewIsModal` confines only VoiceOver to a sheet. For TalkBack, each layer below the
// top sheet has to hide itself.

interface SheetStack {
  /** The mounted sheets, from bottom to top. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

const SheetStackContext = createContext<SheetStack | null>(null);

function useSheetStack(): SheetStack {
  const sheetStack = use(SheetStackContext);
  if (!sheetStack) throw new Error('useSheetStack was called outside UiProvider');
  return sheetStack;
}

export function SheetStackProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const sheetStack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return <SheetStackContext value={sheetStack}>{children}</SheetStackContext>;
}

function Layer({ isCovered, ...viewProps }: ViewProps & { isCovered: boolean }): ReactElement {
  return (
    <View
      // A flattened view would reparent its native children whenever `isCovered` changes.
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...viewProps}
    />
  );
}

/** Holds the screens, below every sheet. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  const { sheetIds } = useSheetStack();
  return (
    <Layer isCovered={sheetIds.length > 0} style={styles.screenLayer}>
      {children}
    </Layer>
  );
}

/** Holds one sheet and its backdrop. */
export function SheetLayer({ children }: { children?: ReactNode }): ReactElement {
  const id = useId();
  const { sheetIds, setSheetIds } = useSheetStack();

  useEffect(() => {
    setSheetIds((ids) => [...ids, id]);
    return () => setSheetIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setSheetIds]);

  return (
    <Layer
      isCovered={sheetIds.slice(0, -1).includes(id)}
      accessibilityViewIsModal
      style={styles.sheetLayer}
    >
      {children}
    </Layer>
  );
}

const styles = StyleSheet.create({
  screenLayer: { flex: 1 },
  sheetLayer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

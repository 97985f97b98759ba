import { createContext, use, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

/** Space between the caret and the footer, enough for a field's counter or error. */
export const CARET_CLEARANCE = 64;

/** As much of the window's height as leaves the field itself visible on a small phone. */
const SUGGESTION_CLEARANCE_RATIO = 0.2;

export const SetCaretClearanceContext = createContext<((clearance: number) => void) | null>(null);

/** While mounted, makes the enclosing `FormScreen` keep room for a list below the focused field. */
export function useSuggestionClearance(): void {
  const setCaretClearance = use(SetCaretClearanceContext);
  const { height } = useWindowDimensions();
  useEffect(() => {
    setCaretClearance?.(height * SUGGESTION_CLEARANCE_RATIO);
    return () => setCaretClearance?.(CARET_CLEARANCE);
  }, [setCaretClearance, height]);
}

import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useHiddenProfileStore } from '@/stores/hiddenProfile';

/** Opens the explanation above whichever screen sent the refused write, so that its draft stays. */
export function useHiddenProfileRedirect(): void {
  const navigation = useNavigation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const hasRefusal = useHiddenProfileStore((state) => state.hasRefusal);
  useEffect(() => {
    if (!hasRefusal) return;
    useHiddenProfileStore.setState({ hasRefusal: false });
    dismissSheets();
    navigation.navigate('HiddenProfile');
  }, [hasRefusal, dismissSheets, navigation]);
}

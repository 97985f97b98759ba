import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Query } from '@/api';
import { FormScreen, Screen, ScrollScreen, type ScreenProps } from '@/ui/Screen';

import { useOfflineBanner, useStaleDataBanner } from './connectionBanners';
import { useManualRefresh } from './useManualRefresh';

interface StackOptions {
  /** Shows a close button instead of the back button. */
  modal?: boolean;
  /** Replaces the text of the offline banner. */
  offlineMessage?: string;
}

function useHeaderProps(
  modal: boolean | undefined,
  offlineMessage: string | undefined,
): Pick<ScreenProps, 'onBack' | 'onClose' | 'banner'> {
  const navigation = useNavigation();
  const route = useRoute();
  // `canGoBack` would also be true for a first screen that renders while another one covers it.
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === route.key);
  const banner = useOfflineBanner(offlineMessage);

  function goBack(): void {
    // A second tap can arrive while the screen is closing.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (isFirstScreen) return { banner };
  return modal ? { onClose: goBack, banner } : { onBack: goBack, banner };
}

/** `Screen` with the back button and the offline banner, for lists and chat. */
export function StackScreen({
  modal,
  offlineMessage,
  ...props
}: ComponentProps<typeof Screen> & StackOptions): ReactElement {
  return <Screen {...useHeaderProps(modal, offlineMessage)} {...props} />;
}

type StackScrollScreenProps = ComponentProps<typeof ScrollScreen> &
  StackOptions & {
    /** Enables pull to refresh, and a banner when an update fails. */
    query?: Query<unknown>;
  };

/** `ScrollScreen` with the back button and the offline banner, for details. */
export function StackScrollScreen({
  modal,
  offlineMessage,
  query,
  ...props
}: StackScrollScreenProps): ReactElement {
  const headerProps = useHeaderProps(modal, offlineMessage);
  const staleDataBanner = useStaleDataBanner(query);
  const refreshProps = useManualRefresh(query);
  return (
    <ScrollScreen
      {...headerProps}
      banner={headerProps.banner ?? staleDataBanner}
      {...(query && refreshProps)}
      {...props}
    />
  );
}

/** `FormScreen` with the back button and the offline banner. */
export function StackFormScreen({
  modal,
  offlineMessage,
  ...props
}: ComponentProps<typeof FormScreen> & StackOptions): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen
      {...useHeaderProps(modal, offlineMessage ?? t('connection.offlineForm'))}
      {...props}
    />
  );
}

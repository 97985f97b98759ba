import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/EmptyState';

import { StackScrollScreen } from './StackScreen';

interface UnavailableScreenProps {
  modal?: boolean;
  title?: string;
  message?: string;
  children?: ReactNode;
}

export function UnavailableScreen({
  modal,
  title,
  message,
  children,
}: UnavailableScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBackAction = { label: t('actions.goBack'), onPress: () => navigation.goBack() };
  return (
    <StackScrollScreen modal={modal}>
      <EmptyState
        icon="visibility_off"
        title={title ?? t('states.unavailableTitle')}
        message={message ?? t('states.unavailableMessage')}
        action={navigation.canGoBack() ? goBackAction : undefined}
      />
      {children}
    </StackScrollScreen>
  );
}

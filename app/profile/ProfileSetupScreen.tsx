import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api';
import { useUpdateProfile } from '@/api/users';
import type { ScreenProps } from '@/app/navigation/types';
import { useSignOut } from '@/components/auth/useSignOut';
import { StackFormScreen } from '@/components/common/StackScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { useErrorScroll } from '@/components/forms/useErrorScroll';
import { useSubmit } from '@/components/forms/useSubmit';
import { useWeeklyEmailOffer } from '@/components/notifications/useWeeklyEmailOffer';
import { buildFormValues, buildProfileUpdate } from '@/components/profile/profileForm';
import {
  findStepIndex,
  REQUIRED_STEP_COUNT,
  SETUP_DRAFT_ID,
  SETUP_STEPS,
} from '@/components/profile/setupSteps';
import { getDraft } from '@/stores/drafts';
import { useActionMenu } from '@/ui/ActionMenu';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import { ProgressPills } from '@/ui/Progress';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/theme';
import { useAndroidBack } from '@/ui/useAndroidBack';

function getDraftStepIndex(): number {
  return Math.max(
    SETUP_STEPS.findIndex(({ key }) => key === getDraft(SETUP_DRAFT_ID)?.step),
    0,
  );
}

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'tags']);
  const me = useMe();
  const signOut = useSignOut();
  const offerWeeklyEmail = useWeeklyEmailOffer();
  const actionMenu = useActionMenu();
  const scrollToError = useErrorScroll();
  const [stepIndex, setStepIndex] = useState(getDraftStepIndex);
  const step = SETUP_STEPS[stepIndex] ?? SETUP_STEPS[0];
  const form = useDraftForm(SETUP_DRAFT_ID, buildFormValues(me), { step: step.key });
  const isLastStep = stepIndex === SETUP_STEPS.length - 1;
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  const isFocused = useIsFocused();
  useAndroidBack(isFocused ? showPreviousStep : undefined);

  const submission = useSubmit(form, useUpdateProfile(), {
    buildInput: buildProfileUpdate,
    onSuccess: () => offerWeeklyEmail(),
    onError: (error) => {
      const invalidStepIndex = findStepIndex(Object.keys(error.fieldErrors));
      if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex);
    },
  });

  async function showNextStep(): Promise<void> {
    if (await form.trigger(step.fieldNames)) setStepIndex(stepIndex + 1);
    else scrollToError();
  }

  /** The form validates only the visible step, and a later one can hold a half-typed tag. */
  function finishSetup(): void {
    const { methods = '', instruments = '' } = form.getValues('pendingText');
    if (step.key === 'expertise' || `${methods}${instruments}`.trim() === '') {
      return submission.submit();
    }
    const name = methods.trim() === '' ? 'instruments' : 'methods';
    form.setError(name, { message: t('tags:notChosen') });
    setStepIndex(findStepIndex([name]));
  }

  function showAccountMenu(): void {
    actionMenu.show({
      title: me.email,
      actions: [
        { label: t('setup.signOut'), icon: 'logout', onPress: signOut },
        {
          label: t('edit.deleteAccount'),
          icon: 'delete',
          destructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ],
    });
  }

  const isLargeText = useIsLargeText();
  const stepPosition = { number: stepIndex + 1, total: SETUP_STEPS.length };
  const FooterLayout = isLargeText ? Column : Row;
  const footer = (
    <FooterLayout align={isLargeText ? 'stretch' : 'flex-end'}>
      {stepIndex >= REQUIRED_STEP_COUNT - 1 && (
        <SubmitButton
          grow={!isLargeText}
          submission={{ ...submission, submit: finishSetup }}
          label={t(isLastStep ? 'setup.finish' : 'setup.finishNow')}
          variant={isLastStep ? 'primary' : 'secondary'}
        />
      )}
      {!isLastStep && (
        <Column grow={!isLargeText}>
          <Button
            label={t('common:actions.next')}
            trailingIcon="arrow_forward"
            onPress={showNextStep}
          />
        </Column>
      )}
    </FooterLayout>
  );

  return (
    <StackFormScreen
      contentKey={step.key}
      onBack={showPreviousStep}
      headerContent={
        <ProgressPills
          accessibilityLabel={t('setup.progress')}
          value={stepPosition.number}
          total={stepPosition.total}
        />
      }
      actions={
        <IconButton
          icon="more_horiz"
          accessibilityLabel={t('setup.accountMenu')}
          onPress={showAccountMenu}
        />
      }
      overline={t(
        stepIndex < REQUIRED_STEP_COUNT ? 'setup.step' : 'setup.optionalStep',
        stepPosition,
      )}
      title={t(`setup.${step.key}.title`)}
      subtitle={t(`setup.${step.key}.subtitle`)}
      footer={footer}
    >
      <step.Fields form={form} onNext={showNextStep} />
      {stepIndex === 0 && (
        <Row justify="space-between">
          <Text variant="secondary" grow>
            {t('setup.signedInAs', { email: me.email })}
          </Text>
          <Button label={t('setup.signOut')} variant="text" size="small" onPress={signOut} />
        </Row>
      )}
    </StackFormScreen>
  );
}

import type { MemberSession } from '@leeward/core';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button } from '../../../../components/Button';
import { SectionHeading } from '../../../../components/SectionHeading';
import { TextField } from '../../../../components/TextField';
import { useUpdateProfile } from '../../queries/profile';
import { GuidelineList } from '../GuidelineList';
import { useTextForm } from '../useTextForm';

import { SignInStep } from './SignInStep';

/** The end of a first sign-in: a display name, and agreement to the guidelines. */
export function ProfileStep({ session }: { session: MemberSession }): ReactNode {
  const { t } = useTranslation('account');
  const updateProfile = useUpdateProfile(session);
  const scrollRef = useRef<ScrollView>(null);
  const { fieldProps, submitForm, isSaving } = useTextForm({
    kind: 'displayName',
    saveText: (displayName) => updateProfile({ displayName, acceptGuidelines: true }),
  });

  // A reader of the guidelines has scrolled past the field and its error.
  useEffect(() => {
    if (fieldProps.error) scrollRef.current?.scrollTo({ y: 0 });
  }, [fieldProps.error]);

  return (
    <SignInStep
      scrollRef={scrollRef}
      title={t('profile.title')}
      message={t('profile.body')}
      action={<Button label={t('profile.accept')} isBusy={isSaving} onPress={submitForm} />}
    >
      <TextField {...fieldProps} label={t('profile.name')} hint={t('profile.nameHint')} autoCorrect={false} />
      <SectionHeading title={t('guidelines.title')} />
      <GuidelineList />
    </SignInStep>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDescribeError } from '../../hooks/useDescribeError';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useAccount, useUpdateProfile } from '../../services/account';
import { ApiError } from '../../services/errors';

/** The limits are those of `ProfileInput` in the API contract. */
function createProfileSchema(t: TFunction<'auth'>) {
  const createTextSchema = (emptyMessage: string, max: number) =>
    z.string().trim().min(1, emptyMessage).max(max, t('profile.errors.tooLong', { max }));
  return z.object({
    fullName: createTextSchema(t('profile.errors.fullName'), 80),
    address: createTextSchema(t('profile.errors.address'), 100),
    postcode: z
      .string()
      .overwrite((text) => text.replace(/\s/g, ''))
      .regex(/^\d{5}$/, t('profile.errors.postcode')),
    city: createTextSchema(t('profile.errors.city'), 60),
  });
}

/** The state of `ProfileFields`, filled from the account. `onSaved` runs once the server has it. */
export function useProfileForm(onSaved?: () => void) {
  const { t } = useTranslation('auth');
  const describeError = useDescribeError();
  const { data: account } = useAccount();
  const updateProfile = useUpdateProfile();
  const schema = createProfileSchema(t);
  const { fullName = '', address = '', postcode = '', city = '' } = account ?? {};
  const { control, formState, handleSubmit, reset, setError, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { fullName, address, postcode, city },
  });

  const { isPending, runAction } = usePendingAction(
    handleSubmit(async (values) => {
      try {
        await updateProfile.mutateAsync({ ...values, acceptedTerms: true });
        reset(values);
        onSaved?.();
      } catch (error) {
        const field = schema.keyof().safeParse(error instanceof ApiError && error.field).data;
        setError(field ?? 'root', { message: describeError(error) }, { shouldFocus: true });
      }
    }),
  );

  return {
    control,
    setFocus,
    isDirty: formState.isDirty,
    isSaving: isPending,
    /** A failure that concerns no single field. */
    errorMessage: formState.errors.root?.message,
    saveProfile: runAction,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useUpdateMeMutation, type HomeCity, type Me, type Position } from '@/shared/api/generated';
import { showSubmitError } from '@/shared/components';
import { i18n } from '@/shared/i18n';

const profileSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('profile:form.nameRequired') }),
  position: z.custom<Position>(),
  skill: z.number(),
  homeCity: z.custom<Pick<HomeCity, 'id' | 'name'> | null>(),
});

export type ProfileValues = z.infer<typeof profileSchema>;

export function useProfileForm(me: Me, onSaved?: () => void) {
  const [updateMe] = useUpdateMeMutation();
  const { displayName, position, skill, homeCity } = me;
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName, position, skill, homeCity },
  });
  const submitForm = form.handleSubmit(({ homeCity: city, ...values }) =>
    updateMe({ profileUpdate: { ...values, homeCityId: city?.id ?? null } })
      .unwrap()
      .then(onSaved, (error: unknown) => showSubmitError(error, form)),
  );
  return { control: form.control, submitForm, hasChanges: form.formState.isDirty };
}

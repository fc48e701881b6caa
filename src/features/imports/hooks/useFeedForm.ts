import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { FeedDetail, FeedVenue } from '@/shared/api/generated';
import { showSubmitError } from '@/shared/components';
import { i18n } from '@/shared/i18n';

import { importsApi } from '../api';

const requiredText = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t('errors.missing') });

const feedSchema = z.object({
  name: requiredText,
  url: requiredText,
  pageUrl: requiredText,
  timeZone: z.string(),
  defaultVenue: z.custom<FeedVenue | null>(),
});

export type FeedValues = z.infer<typeof feedSchema>;

/** Edits `feed`, or adds a feed if it is undefined. */
export function useFeedForm(feed: FeedDetail | undefined, onSaved: () => void) {
  const [createFeed] = importsApi.useCreateFeedMutation();
  const [updateFeed] = importsApi.useUpdateFeedMutation();
  const form = useForm<FeedValues>({
    resolver: zodResolver(feedSchema),
    defaultValues: {
      name: feed?.name ?? '',
      url: feed?.url ?? '',
      pageUrl: feed?.pageUrl ?? '',
      timeZone: feed?.timeZone ?? getCalendars()[0].timeZone ?? 'UTC',
      defaultVenue: feed?.defaultVenue ?? null,
    },
  });
  const submitForm = form.handleSubmit(({ defaultVenue, ...values }) => {
    const feedSettings = { ...values, defaultVenueId: defaultVenue?.id ?? null };
    const request = feed
      ? updateFeed({ feedId: feed.id, feedSettings })
      : createFeed({ feedSettings });
    return request.unwrap().then(onSaved, (error: unknown) => showSubmitError(error, form));
  });
  return {
    control: form.control,
    setFocus: form.setFocus,
    submitForm,
    hasChanges: form.formState.isDirty,
  };
}

import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';

import { useGetMeQuery, useUpdateMeMutation } from '@/shared/api/generated';
import { getDeviceLanguage, setLanguage } from '@/shared/i18n';
import { useIsOnline } from '@/state';

/** Applies the profile's language, and tells the server the phone's locale for push and mail. */
export function LanguageSync() {
  const isOnline = useIsOnline();
  const { data: me } = useGetMeQuery();
  const [updateMe] = useUpdateMeMutation();
  const [{ regionCode }] = useLocales();
  const deviceLocale = [getDeviceLanguage(), regionCode].filter(Boolean).join('-');
  const language = me?.language ?? null;
  const isServerOutdated = me !== undefined && me.deviceLocale !== deviceLocale;

  useLayoutEffect(() => setLanguage(language), [language, deviceLocale]);

  useEffect(() => {
    if (isOnline && isServerOutdated) void updateMe({ profileUpdate: { deviceLocale } });
  }, [isOnline, isServerOutdated, deviceLocale, updateMe]);

  return null;
}

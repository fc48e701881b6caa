import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { useGetServerConfigQuery } from '@/shared/api/generated';
import { showError, Text, TextButton } from '@/shared/components';

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const { linking } = useAdapters();
  const { termsUrl, privacyUrl } = useGetServerConfigQuery().data ?? {};
  if (!termsUrl && !privacyUrl) return null;
  return (
    <View className="mt-auto items-center gap-2 pt-2">
      {termsUrl ? (
        <Text variant="caption" color="secondary" className="text-center">
          {t('legal.agreement')}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap justify-center gap-6">
        {termsUrl ? (
          <TextButton
            label={t('legal.terms')}
            onPress={() => linking.openBrowser(termsUrl).catch(showError)}
          />
        ) : null}
        {privacyUrl ? (
          <TextButton
            label={t('legal.privacy')}
            onPress={() => linking.openBrowser(privacyUrl).catch(showError)}
          />
        ) : null}
      </View>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useGetMeQuery, useUpdateMeMutation } from '@/shared/api/generated';
import { Card, Header, Icon, Notice, Screen, showError, Text } from '@/shared/components';
import { getDeviceLanguage, languageNames, languages } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { useIsOnline } from '@/state';

export function LanguageScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const isOnline = useIsOnline();
  const selectedLanguage = useGetMeQuery().data?.language ?? null;
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const options = [
    {
      language: null,
      label: t('language.followPhone'),
      detail: languageNames[getDeviceLanguage()],
    },
    ...languages.map((language) => ({ language, label: languageNames[language], detail: null })),
  ];

  return (
    <Screen header={<Header title={t('language.title')} />}>
      {!isOnline && <Notice tone="warning" message={t('common:offline.actionDisabled')} />}
      <Card padding="rows">
        {options.map(({ language, label, detail }) => (
          <Pressable
            key={label}
            role="radio"
            aria-checked={language === selectedLanguage}
            disabled={!isOnline || isLoading}
            onPress={() => updateMe({ profileUpdate: { language } }).unwrap().catch(showError)}
            className="min-h-[56px] flex-row items-center gap-3 py-1.5 active:opacity-70"
          >
            <View className="flex-1">
              <Text weight="semibold">{label}</Text>
              {detail ? (
                <Text variant="small" color="secondary">
                  {detail}
                </Text>
              ) : null}
            </View>
            {isLoading && originalArgs?.profileUpdate.language === language ? (
              <ActivityIndicator color={colors.lime} />
            ) : (
              <Icon
                name={language === selectedLanguage ? 'checkmark-circle' : 'ellipse-outline'}
                color={language === selectedLanguage ? 'lime' : 'secondary'}
                size={24}
              />
            )}
          </Pressable>
        ))}
      </Card>
      <Text variant="small" color="secondary" className="px-1">
        {t('language.hint')}
      </Text>
    </Screen>
  );
}

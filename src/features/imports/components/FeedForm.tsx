import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitFooter } from '@/features/auth';
import type { FeedDetail } from '@/shared/api/generated';
import {
  DiscardChangesGuard,
  FormTextField,
  Header,
  Screen,
  showSuccess,
} from '@/shared/components';

import { useFeedForm } from '../hooks/useFeedForm';
import { DefaultVenueField, TimeZoneField } from './FeedPickerFields';
import { RemoveFeedButton } from './RemoveFeedButton';

const URL_INPUT_PROPS = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;

/** Edits `feed`, or adds a feed if it is undefined. */
export function FeedForm({ feed }: { feed?: FeedDetail }) {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useNavigation();

  function closeWithMessage(message: string) {
    showSuccess(message);
    navigation.dispatch(StackActions.popTo('Moderation', undefined, { merge: true }));
  }

  const { control, setFocus, submitForm, hasChanges } = useFeedForm(feed, () =>
    closeWithMessage(t('form.saved')),
  );

  return (
    <Screen
      header={<Header title={t(feed ? 'actions.edit' : 'actions.add')} leading="close" />}
      footer={
        <SubmitFooter
          label={feed ? t('common:actions.save') : t('form.add')}
          onPress={submitForm}
        />
      }
    >
      <View className="gap-4">
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          hint={t('form.nameHint')}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('url')}
        />
        <FormTextField
          control={control}
          name="url"
          label={t('form.url')}
          hint={t('form.urlHint')}
          placeholder="https://"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('pageUrl')}
          {...URL_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="pageUrl"
          label={t('form.pageUrl')}
          hint={t('form.pageUrlHint')}
          placeholder="https://"
          returnKeyType="done"
          {...URL_INPUT_PROPS}
        />
        <TimeZoneField control={control} />
        <DefaultVenueField control={control} />
        {feed && (
          <RemoveFeedButton feed={feed} onRemoved={() => closeWithMessage(t('remove.done'))} />
        )}
      </View>
      <DiscardChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}

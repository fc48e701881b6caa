import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetServerConfigQuery, type Me } from '@/shared/api/generated';
import { Badge, Card, ListRow } from '@/shared/components';

export function SignInDetails({ me }: { me: Me }) {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const navigation = useNavigation();
  const { data: config } = useGetServerConfigQuery();
  return (
    <Card padding="rows">
      <ListRow
        icon="mail-outline"
        title={t('auth:fields.email')}
        subtitle={me.email}
        trailing={me.isEmailVerified && <Badge label={t('common:verified')} color="success" />}
        onPress={me.hasPassword ? () => navigation.navigate('ChangeEmail') : undefined}
      />
      {!me.isEmailVerified && config?.isMailEnabled && (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('auth:verify.title')}
          subtitle={t('account.verifyHint')}
          onPress={() => navigation.navigate('VerifyEmail')}
        />
      )}
      {me.hasPassword && (
        <ListRow
          icon="key-outline"
          title={t('auth:changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      {me.authProvider === 'google' && (
        <ListRow icon="logo-google" title="Google" value={t('account.googleLinked')} />
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { useGetServerConfigQuery } from '@/shared/api/generated';
import { Card, ListRow, showError, showInfo } from '@/shared/components';

export function OperatorLinks() {
  const { t } = useTranslation(['profile', 'auth']);
  const { linking } = useAdapters();
  const { contactEmail, termsUrl, privacyUrl } = useGetServerConfigQuery().data ?? {};
  if (!contactEmail && !termsUrl && !privacyUrl) return null;
  return (
    <Card padding="rows">
      {contactEmail ? (
        <ListRow
          icon="help-buoy-outline"
          title={t('account.contact')}
          subtitle={contactEmail}
          onPress={() =>
            linking
              .openUrl(`mailto:${contactEmail}`)
              .catch(() => showInfo(t('account.noMailApp', { email: contactEmail })))
          }
        />
      ) : null}
      {termsUrl ? (
        <ListRow
          icon="document-text-outline"
          title={t('auth:legal.terms')}
          onPress={() => linking.openBrowser(termsUrl).catch(showError)}
        />
      ) : null}
      {privacyUrl ? (
        <ListRow
          icon="finger-print-outline"
          title={t('auth:legal.privacy')}
          onPress={() => linking.openBrowser(privacyUrl).catch(showError)}
        />
      ) : null}
    </Card>
  );
}

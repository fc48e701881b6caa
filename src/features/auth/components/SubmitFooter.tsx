import { useTranslation } from 'react-i18next';

import { Button, Footer } from '@/shared/components';
import { useIsOnline } from '@/state';

type SubmitFooterProps = { label: string; onPress: () => unknown; isLoading?: boolean };

/** A form's main button, disabled with the reason while offline. */
export function SubmitFooter(buttonProps: SubmitFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Footer note={!isOnline && t('offline.actionDisabled')}>
      <Button className="flex-1" isDisabled={!isOnline} {...buttonProps} />
    </Footer>
  );
}

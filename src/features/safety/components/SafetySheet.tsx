import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListRow, Notice, Sheet, showError, showSuccess, Text } from '@/shared/components';
import { useIsOnline } from '@/state';

import { useBlockPlayerMutation, useGetBlockStatusQuery, useUnblockPlayerMutation } from '../api';
import { ReportForm } from './ReportForm';

type SafetyTarget = { userId: string; displayName: string; messageId?: string };

type Step = 'menu' | 'report' | 'reported' | 'block';
type StepsProps = { target: SafetyTarget; onClose: () => void };

function SafetySteps({ target, onClose }: StepsProps) {
  const { t } = useTranslation(['safety', 'common']);
  const isOnline = useIsOnline();
  const [step, setStep] = useState<Step>('menu');
  const { userId, displayName: name, messageId } = target;
  const isBlocked = useGetBlockStatusQuery({ userId }).data?.isBlocked ?? false;
  const [blockPlayer] = useBlockPlayerMutation();
  const [unblockPlayer, { isLoading: isUnblocking }] = useUnblockPlayerMutation();
  const reportTitle = messageId ? t('report.message') : t('report.player', { name });
  const titles: Record<Step, string> = {
    menu: name,
    report: reportTitle,
    reported: t('report.sentTitle'),
    block: t('block.title', { name }),
  };

  async function toggleBlock() {
    const { error } = await (isBlocked ? unblockPlayer : blockPlayer)({ userId });
    if (error) return showError(error);
    showSuccess(t(isBlocked ? 'blocked.lifted' : 'block.done', { name }));
    onClose();
  }

  return (
    <>
      <Text role="heading" variant="title">
        {titles[step]}
      </Text>
      {!isOnline && <Notice tone="warning" message={t('common:offline.actionDisabled')} />}
      {step === 'menu' && (
        <View>
          <ListRow
            icon="flag-outline"
            title={reportTitle}
            subtitle={t('report.hint')}
            isDisabled={!isOnline}
            onPress={() => setStep('report')}
          />
          <ListRow
            icon="ban-outline"
            title={t(isBlocked ? 'unblock.action' : 'block.action', { name })}
            subtitle={t(isBlocked ? 'unblock.hint' : 'block.hint')}
            isDestructive={!isBlocked}
            hasChevron={!isBlocked}
            isDisabled={!isOnline || isUnblocking}
            onPress={isBlocked ? toggleBlock : () => setStep('block')}
          />
        </View>
      )}
      {step === 'report' && (
        <ReportForm userId={userId} messageId={messageId} onSent={() => setStep('reported')} />
      )}
      {step === 'reported' && (
        <>
          <Text color="secondary">{t('report.sentMessage', { name })}</Text>
          <Button label={t('common:actions.done')} className="mt-2" onPress={onClose} />
          {!isBlocked && (
            <Button
              label={t('block.action', { name })}
              variant="secondary"
              onPress={() => setStep('block')}
            />
          )}
        </>
      )}
      {step === 'block' && (
        <>
          <Text color="secondary">{t('block.message')}</Text>
          <Button
            label={t('block.confirm')}
            variant="danger"
            className="mt-2"
            isDisabled={!isOnline}
            onPress={toggleBlock}
          />
          <Button label={t('common:actions.cancel')} variant="secondary" onPress={onClose} />
        </>
      )}
    </>
  );
}

type SafetySheetProps = { target: SafetyTarget | null; onClose: () => void };

/** Report or block a player, or report one of their messages. Open while `target` is set. */
export function SafetySheet({ target, onClose }: SafetySheetProps) {
  // The last target stays on screen while the sheet slides out.
  const [lastTarget, setLastTarget] = useState(target);
  if (target !== null && target !== lastTarget) setLastTarget(target);
  return (
    <Sheet isOpen={target !== null} onClose={onClose}>
      {lastTarget && <SafetySteps target={lastTarget} onClose={onClose} />}
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SafetyReportReason } from '@/shared/api/generated';
import { Button, Chip, ChipGroup, Field, showError, TextField } from '@/shared/components';
import { useIsOnline } from '@/state';

import { useReportMessageMutation, useReportPlayerMutation } from '../api';

const REASONS: SafetyReportReason[] = [
  'harassment',
  'offensive_content',
  'dangerous_behavior',
  'spam',
  'other',
];
const MAX_NOTE_LENGTH = 500;

type ReportFormProps = { userId: string; messageId?: string; onSent: () => void };

export function ReportForm({ userId, messageId, onSent }: ReportFormProps) {
  const { t } = useTranslation('safety');
  const isOnline = useIsOnline();
  const [reportPlayer] = useReportPlayerMutation();
  const [reportMessage] = useReportMessageMutation();
  const [reason, setReason] = useState<SafetyReportReason>();
  const [note, setNote] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  async function sendReport() {
    setHasSubmitted(true);
    if (reason === undefined) return;
    const safetyReportCreation = { reason, note };
    const { error } = await (messageId
      ? reportMessage({ messageId, safetyReportCreation })
      : reportPlayer({ userId, safetyReportCreation }));
    if (error) showError(error);
    else onSent();
  }

  return (
    <>
      <Field
        label={t('report.reason')}
        error={hasSubmitted && !reason ? t('report.reasonRequired') : undefined}
      >
        <ChipGroup>
          {REASONS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </ChipGroup>
      </Field>
      <TextField
        label={t('report.note')}
        detail={t('report.optional')}
        placeholder={t('report.notePlaceholder')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      <Button label={t('report.send')} isDisabled={!isOnline} onPress={sendReport} />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportCategory } from '@/shared/api/generated';
import { Chip, ChipGroup, showSuccess } from '@/shared/components';

import { venuesApi } from '../api';
import { MessageSheet } from './MessageSheet';

const CATEGORIES: ReportCategory[] = [
  'closed',
  'wrong_location',
  'wrong_details',
  'duplicate',
  'inappropriate',
  'other',
];

type ReportVenueSheetProps = { venueId: string; isOpen: boolean; onClose: () => void };

export function ReportVenueSheet({ venueId, isOpen, onClose }: ReportVenueSheetProps) {
  const { t } = useTranslation('venues');
  const [category, setCategory] = useState<ReportCategory>();
  const [reportVenue] = venuesApi.useReportVenueMutation();

  async function sendReport(reason: string) {
    const result = await reportVenue({ venueId, venueReportCreation: { category, reason } });
    if (result.error) return result;
    setCategory(undefined);
    showSuccess(t('report.done'));
    return result;
  }

  return (
    <MessageSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('report.title')}
      message={t('report.message')}
      confirmLabel={t('report.send')}
      field={{ label: t('report.details'), placeholder: t('report.placeholder') }}
      onSubmit={sendReport}
    >
      <ChipGroup>
        {CATEGORIES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`report.category.${option}`)}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipGroup>
    </MessageSheet>
  );
}

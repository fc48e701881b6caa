import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeslotDetail } from '@/shared/api/generated';
import { SegmentedControl } from '@/shared/components';

import { NotesPanel } from './NotesPanel';
import { PlayerList } from './PlayerList';

type TabName = 'players' | 'notes';

export function TimeslotTabs({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('timeslot');
  const [selectedTab, setSelectedTab] = useState<TabName>('players');

  if (timeslot.source === 'imported')
    return timeslot.notes ? <NotesPanel timeslot={timeslot} /> : null;

  return (
    <>
      <SegmentedControl
        value={selectedTab}
        onChange={setSelectedTab}
        options={[
          { value: 'players', label: t('tabs.players') },
          { value: 'notes', label: t('tabs.notes') },
        ]}
      />
      {selectedTab === 'players' && <PlayerList timeslot={timeslot} />}
      {selectedTab === 'notes' && <NotesPanel timeslot={timeslot} />}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatPanel, useUnreadMessageCount } from '@/features/chat';
import type { TimeslotDetail } from '@/shared/api/generated';
import { SegmentedControl } from '@/shared/components';
import { joinDetails } from '@/shared/format';

import { NotesPanel } from './NotesPanel';
import { PlayerList } from './PlayerList';

type TabName = 'players' | 'chat' | 'notes';

export function TimeslotTabs({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('timeslot');
  const [selectedTab, setSelectedTab] = useState<TabName>('players');
  const unreadCount = useUnreadMessageCount(timeslot);

  if (timeslot.source === 'imported')
    return timeslot.notes ? <NotesPanel timeslot={timeslot} /> : null;

  return (
    <>
      <SegmentedControl
        value={selectedTab}
        onChange={setSelectedTab}
        options={[
          { value: 'players', label: t('tabs.players') },
          {
            value: 'chat',
            label: joinDetails(t('tabs.chat'), unreadCount > 0 && String(unreadCount)),
          },
          { value: 'notes', label: t('tabs.notes') },
        ]}
      />
      {selectedTab === 'players' && <PlayerList timeslot={timeslot} />}
      {selectedTab === 'chat' && <ChatPanel timeslot={timeslot} />}
      {selectedTab === 'notes' && <NotesPanel timeslot={timeslot} />}
    </>
  );
}

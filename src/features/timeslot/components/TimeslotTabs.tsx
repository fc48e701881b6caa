import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatPanel, useUnreadMessageCount } from '@/features/chat';
import type { TimeslotDetail } from '@/shared/api/generated';
import { SegmentedControl } from '@/shared/components';
import { joinDetails } from '@/shared/format';

import { NotesPanel } from './NotesPanel';
import { PlayerList } from './PlayerList';

type TabName = 'players' | 'chat' | 'notes';

type TimeslotTabsProps = {
  timeslot: TimeslotDetail;
  /** Called once the chat or the notes are laid out, which may be below the viewport. */
  onRevealPanel: () => void;
};

export function TimeslotTabs({ timeslot, onRevealPanel }: TimeslotTabsProps) {
  const { t } = useTranslation('timeslot');
  const [selectedTab, setSelectedTab] = useState<TabName>('players');
  const unreadCount = useUnreadMessageCount(timeslot);
  const laidOutTabRef = useRef(selectedTab);

  function handlePanelLayout(): void {
    if (selectedTab !== laidOutTabRef.current && selectedTab !== 'players') onRevealPanel();
    laidOutTabRef.current = selectedTab;
  }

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
      <View key={selectedTab} className="gap-3" onLayout={handlePanelLayout}>
        {selectedTab === 'players' && <PlayerList timeslot={timeslot} />}
        {selectedTab === 'chat' && <ChatPanel timeslot={timeslot} />}
        {selectedTab === 'notes' && <NotesPanel timeslot={timeslot} />}
      </View>
    </>
  );
}

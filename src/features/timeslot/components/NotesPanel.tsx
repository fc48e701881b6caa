import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TimeslotDetail } from '@/shared/api/generated';
import { Avatar, Card, ListRow, Text } from '@/shared/components';

export function NotesPanel({ timeslot: { notes, organizer } }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('timeslot');
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <Text selectable color={notes ? 'primary' : 'secondary'}>
          {notes || t('noNotes')}
        </Text>
      </Card>
      {organizer?.displayName ? (
        <Card padding="rows">
          <ListRow
            leading={
              <Avatar name={organizer.displayName} photoUrl={organizer.photoUrl} size={40} />
            }
            title={organizer.displayName}
            subtitle={t('organizer')}
            onPress={() => navigation.navigate('PlayerProfile', { userId: organizer.userId })}
          />
        </Card>
      ) : null}
    </>
  );
}

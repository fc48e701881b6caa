import { useTranslation } from 'react-i18next';

import { KindBadge, useGameTitle } from '@/features/games';
import type { TimeslotDetail } from '@/shared/api/generated';
import { Badge, BadgeGroup, Hero, Text } from '@/shared/components';
import { useFormatters } from '@/shared/format';

const MAX_DISPLAY_TITLE_LENGTH = 30;

export function TimeslotHero({ timeslot }: { timeslot: TimeslotDetail }) {
  const { t } = useTranslation('timeslot');
  const { formatSkillRange, formatPrice } = useFormatters();
  const title = useGameTitle(timeslot);
  const { venue, skillMin, skillMax, priceMinor } = timeslot;
  return (
    <Hero surface={venue.surface} photoUrl={venue.photoUrl} height={190}>
      <BadgeGroup>
        <KindBadge game={timeslot} />
        {skillMin !== null && skillMax !== null && (
          <Badge color="primary" label={formatSkillRange(skillMin, skillMax)} />
        )}
        {priceMinor !== null && <Badge color="primary" label={formatPrice(priceMinor, timeslot)} />}
        {timeslot.isLinkOnly && <Badge color="primary" icon="link" label={t('linkOnly')} />}
        {timeslot.status === 'full' && timeslot.viewer.state !== 'held' && (
          <Badge color="error" label={t('full')} />
        )}
      </BadgeGroup>
      <Text
        role="heading"
        variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        weight="bold"
      >
        {title}
      </Text>
    </Hero>
  );
}

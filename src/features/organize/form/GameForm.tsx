import { useTranslation } from 'react-i18next';

import type { TimeslotKind } from '@/shared/api/generated';
import {
  Button,
  DiscardChangesGuard,
  Footer,
  Header,
  Notice,
  Screen,
  SegmentedControl,
  TextField,
} from '@/shared/components';
import { useIsOnline } from '@/state';

import { DaySchedule } from './DaySchedule';
import type { FormSetup } from './draft';
import { KIND_DEFAULTS } from './formValues';
import { OptionsCard } from './OptionsCard';
import { SpotsCard } from './SpotsCard';
import { useGameForm, type SaveDraft } from './useGameForm';
import { VenueCard } from './VenueCard';
import { addMinutesToTime, getDurationMinutes } from './wallClock';
import { WhenCard } from './WhenCard';

const KINDS = ['pickup', 'sub_needed', 'tournament'] as const;
const MAX_TITLE_LENGTH = 60;
const MAX_NOTES_LENGTH = 500;

type GameFormProps = {
  title: string;
  setup: FormSetup;
  /** Says which games the form changes. */
  scopeMessage?: string;
  /** Shown above the button once the time or the venue differs. */
  moveMessage?: string;
  /** The games under edit, which the venue's schedule leaves out. */
  ownTimeslotIds?: string[];
  onSave: SaveDraft;
};

export function GameForm({
  title,
  setup,
  scopeMessage,
  moveMessage,
  ownTimeslotIds = [],
  onSave,
}: GameFormProps) {
  const { t } = useTranslation(['organize', 'common', 'games']);
  const isOnline = useIsOnline();
  const form = useGameForm(setup, onSave);
  const { draft, errors, setValues } = form;
  const { initialValues, mode } = form.setup;
  const isMoved = (['venueId', 'date', 'startTime', 'endTime'] as const).some(
    (name) => draft[name] !== initialValues[name],
  );

  /** A new game's size and length follow its kind until the user changes them. */
  function changeKind(kind: TimeslotKind): void {
    const previous = KIND_DEFAULTS[draft.kind];
    const next = KIND_DEFAULTS[kind];
    const isNew = mode === 'create';
    const hasDefaultCount = isNew && draft.playerCount === previous.playerCount;
    const hasDefaultDuration = isNew && getDurationMinutes(draft) === previous.durationMinutes;
    const ownSpotCount = kind === 'sub_needed' && draft.isOrganizerPlaying && !isNew ? 1 : 0;
    setValues({
      kind,
      playerCount: hasDefaultCount ? next.playerCount : draft.capacity - ownSpotCount,
      endTime: hasDefaultDuration
        ? addMinutesToTime(draft.startTime, next.durationMinutes)
        : draft.endTime,
    });
  }

  function getSubmitLabel(): string {
    if (mode !== 'create') return t('form.save');
    return t(draft.isRepeating ? 'form.publishSeries' : 'form.publish');
  }

  return (
    <Screen
      header={<Header title={title} leading="close" />}
      footer={
        <Footer note={isOnline ? isMoved && moveMessage : t('common:offline.actionDisabled')}>
          <Button
            label={getSubmitLabel()}
            className="flex-1"
            isDisabled={!isOnline || (draft.venueId !== null && form.options === undefined)}
            onPress={form.submitForm}
          />
        </Footer>
      }
    >
      {scopeMessage ? <Notice tone="neutral" icon="repeat" message={scopeMessage} /> : null}
      <SegmentedControl
        options={KINDS.map((kind) => ({ value: kind, label: t(`common:kind.${kind}`) }))}
        value={draft.kind}
        onChange={changeKind}
      />
      <VenueCard form={form} />
      <WhenCard form={form} />
      {draft.venueId !== null && (
        <DaySchedule venueId={draft.venueId} schedule={draft} hiddenIds={ownTimeslotIds} />
      )}
      <SpotsCard form={form} />
      <TextField
        label={t('form.title')}
        detail={t('form.optional')}
        placeholder={t(`games:defaultTitle.${draft.kind}`)}
        value={draft.title}
        onChangeText={(text) => setValues({ title: text })}
        error={errors.title?.message}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <TextField
        label={t('form.notes')}
        detail={draft.notes ? `${draft.notes.length}/${MAX_NOTES_LENGTH}` : t('form.optional')}
        placeholder={t(`form.notesPlaceholder.${draft.kind}`)}
        value={draft.notes}
        onChangeText={(notes) => setValues({ notes })}
        error={errors.notes?.message}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
      <OptionsCard form={form} />
      <DiscardChangesGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}

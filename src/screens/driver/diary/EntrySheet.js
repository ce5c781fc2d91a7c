import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconTile, ListCard, ListRow, Sheet, SwitchRow } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { reasonSchema } from '../../../domain/diary/entryForm';
import { buildNoteSchema } from '../../../domain/validation';
import { useNow } from '../../../hooks/useClock';
import { useDiaryActions } from '../../../hooks/useDiaryActions';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { describeEntryTimes } from '../../../utils/diaryEntryText';
import { ACTIVITY_ICONS, ACTIVITY_LABELS, ACTIVITY_TONES } from '../../../utils/diaryLabels';
import { EntryTextSheet } from './EntryTextSheet';
import { NOT_STATIONARY_SWITCH } from './EntryFields';

const noteSchema = buildNoteSchema('Write your note');
const NOTE_SUGGESTIONS = ['Loading', 'Unloading', 'Queued on site', 'Refuelling', 'Traffic delay'];
const REMOVAL_REASONS = ['Tapped by mistake', 'Entered twice'];

/** What a driver can do with one effective entry. */
export function EntrySheet({ entry, onClose }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const now = useNow();
  const { addNote, removeEntry, setRestStationary } = useDiaryActions();
  const runWithErrorDialog = useRunWithErrorDialog();
  const [step, setStep] = useState('actions');
  const label = ACTIVITY_LABELS[entry.activity];
  const subtitle = describeEntryTimes(entry, { now, timeZone });

  function openCorrection() {
    onClose();
    navigation.navigate('DiaryEntryForm', { entryId: entry.id });
  }

  if (step === 'note') {
    return (
      <EntryTextSheet
        title={`Note for ${label}`}
        subtitle={subtitle}
        schema={noteSchema}
        field={{ label: 'Note', suggestions: NOTE_SUGGESTIONS }}
        button={{ label: 'Save note' }}
        onSave={(note) => addNote(entry.id, note)}
        onClose={onClose}
      />
    );
  }
  if (step === 'removal') {
    return (
      <EntryTextSheet
        title={`Remove ${label}?`}
        subtitle={subtitle}
        message="The activity just before it carries on in its place. The removed entry stays on record."
        schema={reasonSchema}
        field={{ label: 'Reason', suggestions: REMOVAL_REASONS }}
        button={{ label: 'Remove entry', variant: 'danger' }}
        onSave={(reason) => removeEntry(entry, reason)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={label}
      subtitle={subtitle}
      trailing={
        <IconTile icon={ACTIVITY_ICONS[entry.activity]} tone={ACTIVITY_TONES[entry.activity]} />
      }
    >
      <ListCard>
        <ListRow
          icon="pencil-outline"
          title="Correct this entry"
          subtitle="Activity, times or odometer"
          onPress={openCorrection}
        />
        <ListRow icon="note-text-outline" title="Add a note" onPress={() => setStep('note')} />
        {entry.activity === 'rest' ? (
          <SwitchRow
            {...NOT_STATIONARY_SWITCH}
            value={!entry.isStationary}
            onChange={(isOn) =>
              runWithErrorDialog('Could not save this change', () =>
                setRestStationary(entry, !isOn),
              )
            }
          />
        ) : null}
        <ListRow
          icon="delete-outline"
          tone="danger"
          title="Remove this entry"
          onPress={() => setStep('removal')}
        />
      </ListCard>
    </Sheet>
  );
}

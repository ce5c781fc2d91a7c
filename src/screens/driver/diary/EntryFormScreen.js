import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { SuggestedTextField } from '../../../components/SuggestedTextField';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Header,
  QueryState,
  Screen,
  Text,
  useConfirm,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { findCurrentVersion, getEffectiveEntries } from '../../../domain/diary';
import { findConflict } from '../../../domain/diary/conflicts';
import { listCrossedEntries } from '../../../domain/diary/corrections';
import {
  entryFormSchema,
  getCorrectionValues,
  getMissedEntryValues,
  planEntryForm,
} from '../../../domain/diary/entryForm';
import { getFirstDayKey } from '../../../domain/diaryDay';
import { useConfirmOdometer } from '../../../hooks/useConfirmOdometer';
import { useClock, useNow } from '../../../hooks/useClock';
import { useDiary } from '../../../hooks/useDiary';
import { useDiaryActions } from '../../../hooks/useDiaryActions';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDriverOverview } from '../../../hooks/useDriverOverview';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  describeConflict,
  describeEntryTimes,
  describeReplacedTime,
} from '../../../utils/diaryEntryText';
import { ACTIVITY_LABELS } from '../../../utils/diaryLabels';
import { joinDetails } from '../../../utils/format';
import { getDayKey } from '../../../utils/time';
import { EntryFields } from './EntryFields';

const CORRECTION_FORM = {
  title: 'Correct entry',
  explanation: 'The original stays in your diary. Moving a time also moves the entry beside it.',
  reasons: ['Forgot to tap', 'Tapped too early', 'Wrong activity'],
  saveLabel: 'Save correction',
};
const MISSED_ENTRY_FORM = {
  title: 'Add missed entry',
  explanation:
    'It takes the place of anything recorded between its times. The originals stay in your diary.',
  reasons: ['Forgot to tap', 'Phone was flat', 'From my written diary'],
  saveLabel: 'Add entry',
};

/** A reading above the vehicle's own raises its odometer, so an implausible one asks first. */
function useConfirmEntryOdometer() {
  const { data: overview } = useDriverOverview();
  const confirmOdometer = useConfirmOdometer();
  return ({ vehicleId, startOdo }) => {
    const vehicle = overview?.vehicles.find(({ id }) => id === vehicleId);
    const isRaising = vehicle && startOdo > vehicle.odometerKm;
    return !isRaising || confirmOdometer({ readingKm: startOdo, vehicle });
  };
}

/** A missed entry that crosses others can be a slip of the date or of am and pm, so it asks first. */
function useConfirmCrossedEntries(diary) {
  const { timeZone } = useUser();
  const clock = useClock();
  const confirm = useConfirm();
  return (missedEntry) => {
    const crossedEntries = listCrossedEntries(getEffectiveEntries(diary.entries), missedEntry);
    if (crossedEntries.length === 0) return true;
    return confirm({
      icon: 'swap-horizontal',
      tone: 'warning',
      title: 'Replace what is recorded?',
      message: describeReplacedTime(missedEntry, crossedEntries, { now: clock.now(), timeZone }),
      confirmLabel: 'Replace',
      cancelLabel: 'Change the times',
    });
  };
}

function EntryForm({ navigation, diary, entry, params, text }) {
  const { timeZone } = useUser();
  const clock = useClock();
  const now = useNow();
  const { saveCorrection } = useDiaryActions();
  const confirmEntryOdometer = useConfirmEntryOdometer();
  const confirmCrossedEntries = useConfirmCrossedEntries(diary);
  const [conflictMessage, setConflictMessage] = useState(null);
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: {
      ...(entry
        ? getCorrectionValues(entry, { now, timeZone })
        : getMissedEntryValues(params.dayKey)),
      ...params.values,
    },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const { submit, errorMessage } = useFormSubmit(form, async (values) => {
    const entries = planEntryForm({ values, entry, entries: diary.entries, timeZone });
    const conflict = findConflict({
      entries: diary.entries,
      newEntries: entries,
      now: clock.now(),
    });
    setConflictMessage(conflict && describeConflict(conflict, { now, timeZone }));
    if (conflict) return;
    if (!entry && !(await confirmCrossedEntries(entries[0]))) return;
    if (!(await confirmEntryOdometer(entries[0]))) return;
    await saveCorrection({
      entries,
      reason: values.reason,
      refusedItemId: params.refusedItemId,
      localData: { entryId: entry?.id, values: form.getValues() },
    });
    markSaved();
    navigation.goBack();
  });

  const todayKey = getDayKey(now, timeZone);
  const dayLimits = {
    minimumDate: getFirstDayKey(todayKey),
    maximumDate: todayKey,
  };
  const subtitle =
    entry &&
    joinDetails(ACTIVITY_LABELS[entry.activity], describeEntryTimes(entry, { now, timeZone }));
  // The time fields are scrolled out of view by the time that the reason is given.
  const { startTime: startError, endTime: endError } = form.formState.errors;
  const message = errorMessage ?? (startError ?? endError)?.message ?? conflictMessage;

  return (
    <Screen
      header={<Header title={text.title} subtitle={subtitle} onBack={navigation.goBack} />}
      footer={
        <>
          {message ? <Banner tone="danger" message={message} /> : null}
          <Button label={text.saveLabel} onPress={submit} />
        </>
      }
    >
      <Text variant="meta" color="secondary">
        {text.explanation}
      </Text>
      <EntryFields form={form} entry={entry} dayLimits={dayLimits} />
      <Card>
        <SuggestedTextField
          control={form.control}
          name="reason"
          label="Reason"
          suggestions={text.reasons}
        />
      </Card>
    </Screen>
  );
}

/**
 * Corrects the entry params.entryId, or adds a missed entry on params.dayKey. params.values
 * fills the form. A refused outbox item reopens here with params.refusedItemId.
 */
export function EntryFormScreen({ navigation, route: { params } }) {
  const query = useDiary();
  const diary = query.data;
  const entry = diary && params.entryId ? findCurrentVersion(diary.entries, params.entryId) : null;
  const text = params.entryId ? CORRECTION_FORM : MISSED_ENTRY_FORM;

  if (diary && (entry || !params.entryId)) {
    return (
      <EntryForm navigation={navigation} diary={diary} entry={entry} params={params} text={text} />
    );
  }
  return (
    <Screen header={<Header title={text.title} onBack={navigation.goBack} />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            illustration="cloud"
            title="This entry was removed"
            message="It was removed on another phone, so there is nothing to correct."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

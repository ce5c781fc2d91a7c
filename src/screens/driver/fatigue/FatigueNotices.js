import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { isDiaryUnchanged, mustKeepResting } from '../../../domain/fatigue/driverFatigue';
import { useFatigue } from '../../../hooks/useFatigue';
import { UNCHANGED_DIARY_TITLE } from '../../../utils/fatigueAlerts';
import { formatDueTime, RULE_NAMES } from '../../../utils/fatigueLabels';

function useOpenDiaryAction(label) {
  const navigation = useNavigation();
  return { label, onPress: () => navigation.navigate('Diary') };
}

/** Warns a driver who is off shift and has no work time left. */
export function RestRequiredNotice() {
  const { timeZone } = useUser();
  const fatigue = useFatigue();
  if (!fatigue || !mustKeepResting(fatigue)) return null;
  const startTime = formatDueTime(fatigue.effectiveWorkStart, fatigue.evaluatedAt, timeZone);
  return (
    <Banner
      tone="danger"
      icon="timer-alert-outline"
      message={`Do not start work before ${startTime} (${RULE_NAMES[fatigue.effectiveRule].toLowerCase()}). You need more rest.`}
    />
  );
}

export function UnchangedDiaryNotice({ isOnShift }) {
  const fatigue = useFatigue();
  const action = useOpenDiaryAction('Open diary');
  if (!fatigue || !isDiaryUnchanged(fatigue, { isOnShift })) return null;
  const advice = fatigue.isWorking
    ? 'Correct your diary if you stopped work.'
    : 'End your shift if it is over.';
  return <Banner tone="warning" message={`${UNCHANGED_DIARY_TITLE}. ${advice}`} action={action} />;
}

export function UnknownHistoryNotice() {
  const fatigue = useFatigue();
  const action = useOpenDiaryAction('Add it');
  if (!fatigue?.isHistoryUnknown) return null;
  return (
    <Banner
      icon="history"
      message="Work from before this diary began is not counted, so you may have less time."
      action={action}
    />
  );
}

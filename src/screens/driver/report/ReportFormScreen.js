import { useNavigation } from '@react-navigation/native';
import {
  Banner,
  Button,
  FieldError,
  Header,
  IconButton,
  ListCard,
  ListRow,
  RadioCard,
  Screen,
  Section,
  Stack,
} from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { buildReportSchema } from '../../../domain/report';
import { useCall } from '../../../hooks/useCall';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useDraftValidation } from '../../../hooks/useDraftValidation';
import { useAssignment } from '../../../hooks/useDriverOverview';
import { useRunWithErrorDialog } from '../../../hooks/useErrorDialog';
import { useReportDraft, useSubmitReport } from '../../../hooks/useReports';
import { REPORT_TYPES } from '../../../utils/reportLabels';
import { OverviewLoader } from '../OverviewLoader';
import { ReportFields } from './ReportFields';

const TITLE = 'New report';
const EMERGENCY_NUMBER = '000';

function EmergencyBanner() {
  const call = useCall();
  return (
    <Banner
      tone="danger"
      icon="ambulance"
      message="If anyone is hurt, call 000 first."
      action={{ label: 'Call 000', onPress: () => call(EMERGENCY_NUMBER) }}
    />
  );
}

function OtherActions() {
  const navigation = useNavigation();
  return (
    <Section title="Something else?" isCompact>
      <ListCard>
        <ListRow
          icon="car-wrench"
          title="Report a defect"
          subtitle="A fault that needs the workshop"
          onPress={() => navigation.replace('ReportDefect')}
        />
        <ListRow
          icon="history"
          title="My reports"
          subtitle="See what the office has done"
          onPress={() => navigation.popTo('Reports')}
        />
      </ListCard>
    </Section>
  );
}

function ReportForm({ overview }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const { location } = useDevice();
  const { assignment, now } = useAssignment(overview);
  const { draft, hasWriteFailed, updateDraft, clearDraft } = useReportDraft();
  const submitReport = useSubmitReport();
  const runWithErrorDialog = useRunWithErrorDialog();
  const confirmDiscard = useConfirmDiscard();

  const vehicle = overview.vehicles.find(({ id }) => id === draft.vehicleId) ?? null;
  const schema = buildReportSchema({ type: draft.type, now, timeZone });
  const { errors, validate } = useDraftValidation(schema, { ...draft, vehicle });

  // The vehicle and position are stored at the start, because a draft may be finished elsewhere.
  async function startDraft(type) {
    await updateDraft(() => ({ type, vehicleId: assignment.vehicles[0]?.id ?? null }));
    const position = await location.getRecentPosition();
    await updateDraft(() => ({ position }));
  }

  async function discardDraft() {
    if (await confirmDiscard()) await clearDraft();
  }

  async function sendReport() {
    const values = validate();
    if (!values) return;
    const submitDraft = () => submitReport({ id: draft.id, ...values });
    if (!(await runWithErrorDialog('Report not saved', submitDraft))) return;
    navigation.replace('ReportResult', { reportId: draft.id });
    await clearDraft();
  }

  const isStarted = draft.type !== null;
  const draftStatus = hasWriteFailed ? 'Draft not saved' : 'Draft saved on this phone';
  return (
    <Screen
      header={
        <Header
          title={TITLE}
          subtitle={isStarted ? draftStatus : 'Stop somewhere safe first'}
          onBack={navigation.goBack}
          trailing={
            isStarted && (
              <IconButton icon="delete-outline" label="Discard draft" onPress={discardDraft} />
            )
          }
        />
      }
      footer={
        isStarted && (
          <>
            <FieldError message={Object.values(errors)[0]} />
            <Button label="Send report" icon="send-outline" onPress={sendReport} />
          </>
        )
      }
    >
      <Stack gap="sm" role="radiogroup" aria-label="What are you reporting?">
        {Object.entries(REPORT_TYPES).map(([type, { label, description, icon, tone }]) => (
          <RadioCard
            key={type}
            title={label}
            description={description}
            icon={icon}
            tone={tone}
            isSelected={type === draft.type}
            onPress={() => (isStarted ? updateDraft(() => ({ type })) : startDraft(type))}
          />
        ))}
      </Stack>
      {!isStarted || draft.type === 'incident' ? <EmergencyBanner /> : null}
      {isStarted ? (
        <ReportFields
          draft={draft}
          vehicle={vehicle}
          fleetVehicles={overview.vehicles}
          ownVehicles={assignment.vehicles}
          errors={errors}
          updateDraft={updateDraft}
        />
      ) : (
        <OtherActions />
      )}
    </Screen>
  );
}

export function ReportFormScreen() {
  return (
    <OverviewLoader title={TITLE}>
      {(overview) => <ReportForm overview={overview} />}
    </OverviewLoader>
  );
}

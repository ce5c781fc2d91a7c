import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { CombinationPlates } from '../../../components/CombinationPlates';
import { OdometerField } from '../../../components/OdometerField';
import { SuggestedTextField } from '../../../components/SuggestedTextField';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Header,
  Screen,
  Stack,
  Text,
} from '../../../components/ui';
import { VehicleDrawing } from '../../../components/vehicle';
import { useUser } from '../../../context/AccountContext';
import { findClosingPostTrip } from '../../../domain/shift';
import { buildNoteSchema, odometerSchema } from '../../../domain/validation';
import { useConfirmOdometer } from '../../../hooks/useConfirmOdometer';
import { useAssignment } from '../../../hooks/useDriverOverview';
import { formatRecentTime, formatTime } from '../../../utils/format';
import { useOpenInspection } from '../inspection/useOpenInspection';
import { OverviewLoader } from '../OverviewLoader';
import { useEndShift } from './useEndShift';
import { useOpenStopsWarning } from './useOpenStopsWarning';

const SKIP_REASONS = ['At the workshop', 'Driver handover', 'No work time left'];

const closeSchema = z.object({ odometerKm: odometerSchema });
const skipSchema = closeSchema.extend({
  postTripSkipReason: buildNoteSchema('Say why there is no post-trip'),
});

function OpenStopsNotice() {
  const navigation = useNavigation();
  const warning = useOpenStopsWarning();
  if (!warning) return null;
  return (
    <Banner
      tone="warning"
      icon="map-marker-path"
      message={`${warning}.`}
      action={{
        label: 'See stops',
        onPress: () => navigation.popTo('Tabs', { screen: 'RunSheet' }),
      }}
    />
  );
}

function PostTripPrompt({ header, vehicles, onStart, onSkip }) {
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button label="Start post-trip" icon="clipboard-check-outline" onPress={onStart} />
          <Button label="End without a post-trip" variant="secondary" onPress={onSkip} />
        </>
      }
    >
      <OpenStopsNotice />
      <Card tone="tint">
        <Stack>
          <CombinationPlates vehicles={vehicles} />
          <VehicleDrawing types={vehicles.map((vehicle) => vehicle.type)} />
          <Stack gap="xs">
            <Text variant="title">One last walk-around</Text>
            <Text color="secondary">
              A post-trip gives the workshop time to fix anything before the next driver needs it.
            </Text>
          </Stack>
        </Stack>
      </Card>
    </Screen>
  );
}

function CloseForm({ header, vehicle, postTrip }) {
  const { timeZone } = useUser();
  const endShift = useEndShift();
  const confirmOdometer = useConfirmOdometer();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(postTrip ? closeSchema : skipSchema),
    defaultValues: { odometerKm: String(postTrip?.odometerKm ?? ''), postTripSkipReason: '' },
  });

  const submit = handleSubmit(async (details) => {
    if (await confirmOdometer({ readingKm: details.odometerKm, vehicle })) await endShift(details);
  });

  return (
    <Screen
      header={header}
      footer={<Button label="End shift" icon="flag-checkered" onPress={submit} />}
    >
      {postTrip ? (
        <Banner
          tone="success"
          message={`Post-trip signed at ${formatTime(postTrip.signedAt, timeZone)}`}
        />
      ) : (
        <Banner tone="warning" message="Your managers will see that the post-trip was skipped." />
      )}
      <OdometerField control={control} vehicle={vehicle} label="End odometer" />
      {postTrip ? null : (
        <SuggestedTextField
          control={control}
          name="postTripSkipReason"
          label="Why is there no post-trip?"
          suggestions={SKIP_REASONS}
        />
      )}
    </Screen>
  );
}

function EndShift({ overview }) {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const { assignment, now } = useAssignment(overview);
  const openInspection = useOpenInspection({ overview, assignment });
  const [isSkipping, setIsSkipping] = useState(false);
  const { isActive, shift, vehicles } = assignment;

  const header = (
    <Header
      title="End shift"
      subtitle={isActive ? `Started ${formatRecentTime(shift.startedAt, now, timeZone)}` : null}
      onBack={isSkipping ? () => setIsSkipping(false) : navigation.goBack}
    />
  );

  if (!isActive) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="truck"
          title="This shift has ended"
          action={{
            label: 'Back to Home',
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      </Screen>
    );
  }
  const postTrip = findClosingPostTrip({ overview, shift, now });
  if (postTrip || isSkipping)
    return <CloseForm header={header} vehicle={vehicles[0]} postTrip={postTrip} />;
  return (
    <PostTripPrompt
      header={header}
      vehicles={vehicles}
      onStart={() => openInspection('post')}
      onSkip={() => setIsSkipping(true)}
    />
  );
}

export function EndShiftScreen() {
  return (
    <OverviewLoader title="End shift">
      {(overview) => <EndShift overview={overview} />}
    </OverviewLoader>
  );
}

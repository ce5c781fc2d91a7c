import { InspectionRow } from '../../../components/InspectionRow';
import { ListCard } from '../../../components/ui';
import { findLatestInspection } from '../../../domain/shift';
import { useAssignmentState, useDriverOverview } from '../../../hooks/useDriverOverview';

function PreTripList({ overview }) {
  const { vehicles } = useAssignmentState(overview).assignment;
  const preTrips = vehicles.flatMap(
    ({ id }) => findLatestInspection(overview, { vehicleId: id, kind: 'pre' }) ?? [],
  );
  return (
    <ListCard>
      {preTrips.map((preTrip) => (
        <InspectionRow key={preTrip.id} inspection={preTrip} />
      ))}
    </ListCard>
  );
}

/** The latest pre-trip of each vehicle that the driver has now. */
export function RoadsidePreTrips() {
  const { data: overview } = useDriverOverview();
  return overview ? <PreTripList overview={overview} /> : null;
}

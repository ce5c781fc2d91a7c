import { useState } from 'react';
import { PICKER_PAGE_SIZE, PickerResults } from '../../../components/pickers/PickerResults';
import { Avatar, ListRow, Pill, Plate, SearchField } from '../../../components/ui';
import { matchesSearch } from '../../../domain/schedule';
import { isPowered } from '../../../domain/vehicle';
import { useAvailability } from '../../../hooks/useSchedule';
import { useSearch } from '../../../hooks/useSearch';
import { describeVehicle, VEHICLE_TYPE_LABELS } from '../../../utils/labels';

/** Returns the ListRow props that identify a driver or a vehicle. */
export function getSubjectRowProps(subject) {
  if (!subject.rego) return { leading: <Avatar name={subject.name} />, title: subject.name };
  return {
    leading: <Plate rego={subject.rego} />,
    title: describeVehicle(subject),
    subtitle: VEHICLE_TYPE_LABELS[subject.type],
  };
}

function listOptions(availability, kind) {
  if (!availability) return [];
  if (kind === 'driver') {
    return availability.drivers.map(({ driver, problem }) => ({ subject: driver, problem }));
  }
  return availability.vehicles
    .filter(({ vehicle }) => isPowered(vehicle) === (kind === 'truck'))
    .map(({ vehicle, problem }) => ({ subject: vehicle, problem }));
}

/**
 * Lists the drivers or vehicles that are free for a period, then the others with the reason.
 *
 * @param {'driver' | 'truck' | 'trailer'} props.kind
 * @param {{plannedStart: string, plannedEnd: string, shiftId?: string}} props.period
 * @param {boolean} [props.isFreeOnly] Leaves out those that are not free.
 * @param {string} [props.preferredType] The vehicle type to list first.
 */
export function AllocationOptions({
  kind,
  period,
  excludedIds = [],
  isFreeOnly = false,
  preferredType,
  onSelect,
}) {
  const query = useAvailability(period);
  const { search, searchFieldProps } = useSearch();
  const [shownCount, setShownCount] = useState(PICKER_PAGE_SIZE);
  const matches = listOptions(query.data, kind).filter(
    ({ subject }) => !excludedIds.includes(subject.id) && matchesSearch(subject, search),
  );
  const isPreferred = ({ subject }) => subject.type === preferredType;
  matches.sort((a, b) => Number(isPreferred(b)) - Number(isPreferred(a)));
  const options = [
    ...matches.filter(({ problem }) => !problem),
    ...(isFreeOnly ? [] : matches.filter(({ problem }) => problem)),
  ];

  function renderRow({ subject, problem }) {
    const state = problem
      ? { subtitle: problem.message }
      : { trailing: <Pill label="Free" tone="success" /> };
    return (
      <ListRow
        key={subject.id}
        {...getSubjectRowProps(subject)}
        {...state}
        onPress={() => onSelect(subject)}
      />
    );
  }

  const noOptionsMessage = isFreeOnly
    ? `No ${kind} is free then. Change the shift’s times, or cancel it.`
    : `No ${kind}s to choose from. An admin can add one.`;
  return (
    <>
      <SearchField placeholder={`Search ${kind}s`} {...searchFieldProps} />
      <PickerResults
        query={{
          ...query,
          hasNextPage: options.length > shownCount,
          fetchNextPage: () => setShownCount(shownCount + PICKER_PAGE_SIZE),
        }}
        items={options.slice(0, shownCount)}
        emptyMessage={search ? `No ${kind} matches that search.` : noOptionsMessage}
        renderRow={renderRow}
      />
    </>
  );
}

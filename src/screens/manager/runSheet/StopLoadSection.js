import { PhotoStrip } from '../../../components/photos';
import { DetailRow, ListCard, ListRow, Section } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { listLoadDifferences } from '../../../domain/dispatch';
import { formatTime } from '../../../utils/format';
import { listLoadFacts } from '../../../utils/podLabels';

/** The planned load, or the driver's load sheet with each difference from the plan. */
export function StopLoadSection({ stop }) {
  const { timeZone } = useUser();
  const { loadSheet } = stop;
  const differences = listLoadDifferences(stop);
  const countedFacts = loadSheet ? listLoadFacts(loadSheet) : [];
  const facts = listLoadFacts(stop)
    .map((fact, index) => ({ ...fact, counted: countedFacts[index]?.value }))
    .filter(({ value, counted }) => value || counted);
  if (facts.length === 0 && !loadSheet) return null;

  return (
    <Section
      isCompact
      title={loadSheet ? `Load sheet · ${formatTime(loadSheet.capturedAt, timeZone)}` : 'Load'}
    >
      <ListCard>
        {facts.map(({ name, label, value, counted }) =>
          differences.includes(name) ? (
            <ListRow
              key={name}
              icon="scale-unbalanced"
              tone="warning"
              title={`${label}: ${counted}`}
              subtitle={`Planned ${value}`}
            />
          ) : (
            <DetailRow key={name} label={label} value={counted ?? value} />
          ),
        )}
      </ListCard>
      {loadSheet ? <PhotoStrip photos={loadSheet.photos} title="Load" /> : null}
    </Section>
  );
}

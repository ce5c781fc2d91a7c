import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  FieldError,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Section,
  Sheet,
  Text,
} from '../../../components/ui';
import { findPeriodError } from '../../../domain/shiftForm';
import { MAX_TRAILER_COUNT } from '../../../domain/vehicle';
import { spacing } from '../../../theme/tokens';
import { AllocationOptions, getSubjectRowProps } from './AllocationOptions';

function ChoiceRow({ kind, subject, icon, onPress }) {
  if (!subject) {
    const title = `Choose a ${kind}`;
    return <ListRow icon={icon} title={title} aria-label={title} onPress={onPress} />;
  }
  return (
    <ListRow
      {...getSubjectRowProps(subject)}
      aria-label={`Change ${kind}: ${subject.name ?? subject.rego}`}
      onPress={onPress}
    />
  );
}

function TrailerRow({ trailer, onRemove }) {
  return (
    <Row style={styles.trailerRow}>
      <ListRow {...getSubjectRowProps(trailer)} style={styles.trailer} />
      <IconButton
        variant="plain"
        icon="close"
        label={`Remove ${trailer.rego}`}
        onPress={onRemove}
      />
    </Row>
  );
}

/** The driver, truck and trailers. period decides which of them the pickers show as free. */
export function AllocationFields({ control, period, initialPickerKind = null }) {
  const driver = useController({ control, name: 'driver' });
  const truck = useController({ control, name: 'truck' });
  const { field: trailers } = useController({ control, name: 'trailers' });
  const [pickerKind, setPickerKind] = useState(initialPickerKind);

  function selectSubject(subject) {
    if (pickerKind === 'driver') driver.field.onChange(subject);
    else if (pickerKind === 'truck') truck.field.onChange(subject);
    else trailers.onChange([...trailers.value, subject]);
    setPickerKind(null);
  }

  return (
    <>
      <Section title="Driver" isCompact>
        <ListCard>
          <ChoiceRow
            kind="driver"
            subject={driver.field.value}
            icon="account-outline"
            onPress={() => setPickerKind('driver')}
          />
        </ListCard>
        <FieldError message={driver.fieldState.error?.message} />
      </Section>
      <Section title="Vehicles" isCompact>
        <ListCard>
          <ChoiceRow
            kind="truck"
            subject={truck.field.value}
            icon="truck-outline"
            onPress={() => setPickerKind('truck')}
          />
          {trailers.value.map((trailer) => (
            <TrailerRow
              key={trailer.id}
              trailer={trailer}
              onRemove={() =>
                trailers.onChange(trailers.value.filter(({ id }) => id !== trailer.id))
              }
            />
          ))}
          {trailers.value.length < MAX_TRAILER_COUNT ? (
            <ListRow
              icon="plus"
              tone="neutral"
              title="Add a trailer"
              aria-label="Add a trailer"
              onPress={() => setPickerKind('trailer')}
            />
          ) : null}
        </ListCard>
        <FieldError message={truck.fieldState.error?.message} />
      </Section>
      <Sheet
        isOpen={pickerKind !== null}
        title={`Choose a ${pickerKind}`}
        onClose={() => setPickerKind(null)}
      >
        {findPeriodError(period) ? (
          <Text color="secondary">Correct the shift’s times first, to see who is free.</Text>
        ) : (
          <AllocationOptions
            kind={pickerKind}
            period={period}
            excludedIds={trailers.value.map(({ id }) => id)}
            onSelect={selectSubject}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  trailerRow: { gap: 0, paddingRight: spacing.xs },
  trailer: { flex: 1, paddingRight: 0 },
});

import { ListCard, ListRow, Sheet, Text } from '../../../components/ui';
import { getNextStep } from '../../../domain/navigation/path';
import { formatInteger } from '../../../utils/format';
import { formatDistance, MANOEUVRE_ICONS } from './routeLabels';

function StepList({ path, alongM }) {
  return (
    <ListCard>
      {path.steps.slice(getNextStep(path, alongM).index).map((step) => (
        <ListRow
          key={step.index}
          icon={MANOEUVRE_ICONS[step.manoeuvre]}
          title={step.instruction}
          subtitle={`In ${formatDistance(step.alongM - alongM)}`}
        />
      ))}
    </ListCard>
  );
}

export function StepsSheet({ isOpen, onClose, stop, path, alongM, combination }) {
  const { heightM, widthM, lengthM, grossMassKg } = combination;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={stop.siteName} subtitle={stop.address}>
      <StepList path={path} alongM={alongM} />
      <Text variant="meta" color="secondary">
        {`Routed for ${heightM} m high, ${widthM} m wide, ${lengthM} m long and ${formatInteger(grossMassKg)}\u00A0kg. `}
        The map does not know permits or approved networks, and can miss a low bridge.
      </Text>
    </Sheet>
  );
}

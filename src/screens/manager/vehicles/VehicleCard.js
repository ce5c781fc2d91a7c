import { View } from 'react-native';
import { Card, Divider, Pill, Plate, Row, Stack, Text } from '../../../components/ui';
import { VehicleDrawing } from '../../../components/vehicle';
import { isPowered } from '../../../domain/vehicle';
import { formatInteger, formatKm, joinDetails } from '../../../utils/format';
import { VEHICLE_TYPE_LABELS } from '../../../utils/labels';
import { getVehicleBadge } from './vehicleBadge';

function describeSize({ type, heightM, widthM, lengthM, grossMassKg }) {
  const details = [
    VEHICLE_TYPE_LABELS[type],
    heightM && `${heightM} m high`,
    widthM && `${widthM} m wide`,
    lengthM && `${lengthM} m long`,
    grossMassKg && `${formatInteger(grossMassKg)} kg gross`,
  ];
  // No-break spaces keep each figure on one line with its unit.
  return joinDetails(...details.map((detail) => detail?.replaceAll(' ', '\u00a0')));
}

function Figure({ value, label, align, color }) {
  return (
    <View accessible style={{ alignItems: align }}>
      <Text variant="heading" color={color}>
        {value}
      </Text>
      <Text variant="meta" color="secondary">
        {label}
      </Text>
    </View>
  );
}

function DistanceFigures({ vehicle: { odometerKm, nextServiceKm } }) {
  const kmLeft = nextServiceKm - odometerKm;
  return (
    <Row justify="space-between" wrap>
      <Figure value={formatKm(odometerKm)} label="Odometer" />
      {nextServiceKm === null ? null : (
        <Figure
          value={formatKm(Math.abs(kmLeft))}
          label={kmLeft < 0 ? 'Past its service' : 'To next service'}
          color={kmLeft < 0 ? 'danger' : 'text'}
          align="flex-end"
        />
      )}
    </Row>
  );
}

export function VehicleCard({ vehicle }) {
  return (
    <Card>
      <Stack>
        <Row justify="space-between" wrap>
          <Plate rego={vehicle.rego} />
          <Pill {...getVehicleBadge(vehicle)} />
        </Row>
        <VehicleDrawing types={[vehicle.type]} maxHeight={96} />
        <Text variant="meta" color="secondary" align="center">
          {describeSize(vehicle)}
        </Text>
        {isPowered(vehicle) ? (
          <>
            <Divider />
            <DistanceFigures vehicle={vehicle} />
          </>
        ) : null}
      </Stack>
    </Card>
  );
}

import { Plate, Row, Text } from './ui';

export function CombinationPlates({ vehicles }) {
  const [vehicle, ...trailers] = vehicles;
  return (
    <Row gap="sm" wrap>
      <Plate rego={vehicle.rego} />
      {trailers.length > 0 ? (
        <Text variant="meta" color="secondary">
          towing
        </Text>
      ) : null}
      {trailers.map((trailer) => (
        <Plate key={trailer.id} rego={trailer.rego} />
      ))}
    </Row>
  );
}

import Svg from 'react-native-svg';
import { Row, Text } from '../ui';
import { TimelineBar } from './TimelineBar';

export function LegendLabel({ kind, label }) {
  return (
    <Row gap="xs">
      <Svg width={12} height={12}>
        <TimelineBar kind={kind} x={1} y={1} width={10} height={10} />
      </Svg>
      <Text variant="meta" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

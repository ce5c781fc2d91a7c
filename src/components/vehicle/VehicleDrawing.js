import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Combination } from './Combination';
import { DRAWING_HEIGHT, layOutCombination } from './vehicleLayout';

const MARGIN = 4;
const LONG_COMBINATION_LENGTH = 400;

/** Fills its parent's width until the drawing is maxHeight high. */
export function VehicleDrawing({ types, maxHeight = 108 }) {
  const layout = layOutCombination(types);
  if (layout.units.length === 0) return null;

  const boxWidth = layout.length + 2 * MARGIN;
  const aspectRatio = boxWidth / DRAWING_HEIGHT;
  return (
    <View
      aria-hidden
      style={{ width: '100%', maxWidth: maxHeight * aspectRatio, alignSelf: 'center' }}
    >
      <View style={{ aspectRatio }}>
        <Svg width="100%" height="100%" viewBox={`${-MARGIN} 0 ${boxWidth} ${DRAWING_HEIGHT}`}>
          <Combination
            layout={layout}
            strokeWidth={layout.length > LONG_COMBINATION_LENGTH ? 2.4 : 1.8}
          />
        </Svg>
      </View>
    </View>
  );
}

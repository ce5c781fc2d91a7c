import { View } from 'react-native';
import Svg from 'react-native-svg';
import { getSignatureBounds } from '../../domain/signature';
import { SignatureInk } from './SignatureInk';

const MARGIN = 8;
const MAX_ASPECT_RATIO = 3;

/** Draws a stored signature, cropped to its ink. */
export function SignatureImage({ signature, height = 64, label = 'Signature' }) {
  const bounds = getSignatureBounds(signature);
  if (!bounds) return null;

  const boxWidth = bounds.width + 2 * MARGIN;
  const boxHeight = bounds.height + 2 * MARGIN;
  const width = height * Math.min(boxWidth / boxHeight, MAX_ASPECT_RATIO);
  const lineWidth = height < 48 ? 1.2 : 2;
  return (
    <View accessible role="img" aria-label={label} style={{ width, height, maxWidth: '100%' }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${bounds.x - MARGIN} ${bounds.y - MARGIN} ${boxWidth} ${boxHeight}`}
      >
        <SignatureInk signature={signature} strokeWidth={(lineWidth * boxWidth) / width} />
      </Svg>
    </View>
  );
}

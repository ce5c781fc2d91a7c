import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../theme/tokens';

/** The drawing in assets/mark.svg. isInverted draws it on white, for a blue background. */
export function BrandMark({ size = 56, isInverted = false }) {
  const { primaryFill: blue, onPrimaryFill: white } = lightColors;
  const [background, foreground] = isInverted ? [white, blue] : [blue, white];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={background} />
      <G fill={foreground}>
        <Rect x={16} y={26} width={44} height={40} rx={6} />
        <Path
          fillRule="evenodd"
          d="M63 37h8.5a5 5 0 0 1 4 2l7.5 10.5a5 5 0 0 1 1 3V62a4 4 0 0 1-4 4H63zM67.5 42v8.5h10l-6-8.5z"
        />
      </G>
      <Path
        d="M28 44l7 7 13-14"
        fill="none"
        stroke={background}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G fill={foreground} stroke={background} strokeWidth={3}>
        <Circle cx={31} cy={67} r={8.5} />
        <Circle cx={71} cy={67} r={8.5} />
      </G>
    </Svg>
  );
}

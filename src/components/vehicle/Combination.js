import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { GROUND_Y } from './vehicleLayout';

const AXLE_Y = 87;
const CURTAIN_STRAP_SPACING = 26;
const INACTIVE_OPACITY = 0.28;

function Wheels({ xValues, palette }) {
  return xValues.map((x) => (
    <G key={x}>
      <Circle cx={x} cy={AXLE_Y} r={12.5} />
      <Circle cx={x} cy={AXLE_Y} r={6.5} fill={palette.fill} />
      <Circle cx={x} cy={AXLE_Y} r={1.75} fill={palette.line} stroke="none" />
    </G>
  ));
}

function CurtainBody({ x, width, palette }) {
  const panelCount = Math.round(width / CURTAIN_STRAP_SPACING);
  const straps = Array.from(
    { length: panelCount - 1 },
    (_, index) => `M${x + ((index + 1) * width) / panelCount} 19v34`,
  );
  return (
    <>
      <Rect x={x} y={6} width={width} height={60} rx={4} />
      <Path d={`M${x + 5} 13h${width - 10}${straps.join('')}`} stroke={palette.detail} />
      <Path d={`M${x} 59h${width}v3a4 4 0 0 1-4 4H${x + 4}a4 4 0 0 1-4-4z`} fill={palette.fill} />
    </>
  );
}

function PrimeMover({ palette }) {
  return (
    <>
      <Rect x={40} y={73} width={113} height={7} rx={2} fill={palette.fill} />
      <Path d="M116 73l3-5h14l3 5z" />
      <Path d="M98 73V12q0-5 4-7" fill="none" />
      <Rect x={95} y={34} width={6} height={28} rx={3} />
      <Path d="M60 20Q68 7 88 6q3 0 3 3v11z" />
      <Path d="M7 80V58q0-6 6-7l31-4 9-23q2-4 6-4h32v60z" fill={palette.fill} />
      <Path d="M52 46l7-19h15v19z" />
      <Path d="M81 27v45M50 53v17M23 58h14" stroke={palette.detail} />
      <Path d="M68 54h6M47 33v9" />
      <Rect x={7} y={61} width={7} height={6} rx={1.5} />
      <Rect x={1} y={57} width={6} height={28} rx={3} />
      <Path d="M17 85a18 18 0 0 1 36 0z" />
      <Rect x={58} y={75} width={35} height={15} rx={6} />
      <Path d="M67 78v9M84 78v9" stroke={palette.detail} />
      <Wheels xValues={[35, 111, 139]} palette={palette} />
    </>
  );
}

function Rigid({ palette }) {
  return (
    <>
      <Rect x={50} y={66} width={156} height={10} rx={2} fill={palette.fill} />
      <CurtainBody x={62} width={150} palette={palette} />
      <Path d="M20 24Q30 10 53 8q3 0 3 3v13z" />
      <Path d="M4 82V56l6-27q1-5 6-5h40v58z" fill={palette.fill} />
      <Path d="M13 52l5-21h22v21z" />
      <Path d="M47 31v34" stroke={palette.detail} />
      <Path d="M34 59h6M4 34v11M4 39h4M196 76v16M206 76h7" fill="none" />
      <Rect x={4} y={64} width={7} height={6} rx={1.5} />
      <Rect x={1} y={76} width={18} height={9} rx={3} />
      <Path d="M18 85a18 18 0 0 1 36 0z" />
      <Rect x={68} y={73} width={38} height={15} rx={6} />
      <Path d="M78 76v9M96 76v9" stroke={palette.detail} />
      <Wheels xValues={[36, 148, 176]} palette={palette} />
    </>
  );
}

function SemiTrailer({ palette, isCoupled }) {
  return (
    <>
      <Path
        d={isCoupled ? 'M64 66v22M59 88h10' : 'M52 66v33M46 99h12M52 84l14-18M20 66v5'}
        fill="none"
      />
      <Rect x={78} y={66} width={24} height={13} rx={2} />
      <Rect x={110} y={66} width={88} height={8} rx={2} fill={palette.fill} />
      <Path d="M198 72v20" />
      <CurtainBody x={0} width={203} palette={palette} />
      <Wheels xValues={[124, 152, 180]} palette={palette} />
    </>
  );
}

function LeadTrailer({ palette }) {
  return (
    <>
      <Path d="M64 66v22M59 88h10" fill="none" />
      <Path d="M88 66h36l8 7h51v7H96z" fill={palette.fill} />
      <Path d="M146 73l3-5h14l3 5z" />
      <CurtainBody x={0} width={129} palette={palette} />
      <Wheels xValues={[112, 140, 168]} palette={palette} />
    </>
  );
}

function DogTrailer({ palette }) {
  return (
    <>
      <Path d="M2 76h38" />
      <Circle cx={1} cy={76} r={2.5} />
      <Rect x={36} y={66} width={54} height={10} rx={2} fill={palette.fill} />
      <Rect x={128} y={66} width={60} height={8} rx={2} fill={palette.fill} />
      <Path d="M188 72v20" />
      <CurtainBody x={26} width={167} palette={palette} />
      <Wheels xValues={[50, 78, 142, 170]} palette={palette} />
    </>
  );
}

const SHAPE_COMPONENTS = {
  primeMover: PrimeMover,
  rigid: Rigid,
  semiTrailer: SemiTrailer,
  leadTrailer: LeadTrailer,
  dogTrailer: DogTrailer,
};

/** The SVG content for the result of layOutCombination. Units other than activeIndex are dimmed. */
export function Combination({ layout, activeIndex, strokeWidth = 1.8 }) {
  const palette = useTheme().colors.drawing;
  return (
    <G strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
      <Path d={`M-2 ${GROUND_Y}H${layout.length + 2}`} stroke={palette.detail} />
      {layout.units.map((unit, index) => {
        const Shape = SHAPE_COMPONENTS[unit.shapeName];
        const isDimmed = activeIndex !== undefined && index !== activeIndex;
        return (
          <G
            key={index}
            transform={`translate(${unit.x} 0)`}
            stroke={palette.line}
            fill={palette.paper}
            opacity={isDimmed ? INACTIVE_OPACITY : 1}
          >
            <Shape palette={palette} isCoupled={index > 0} />
          </G>
        );
      })}
    </G>
  );
}

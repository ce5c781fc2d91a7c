import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

function Cloud({ fill, detail, glyphPath }) {
  return (
    <>
      <Path d="M53 86a20 20 0 0 1-2-40 29 29 0 0 1 56-3 21.5 21.5 0 0 1 1 43z" />
      <Path d="M62 46a18 18 0 0 1 14-14" stroke={detail} fill="none" />
      <Circle cx={80} cy={85} r={17} fill={fill} />
      <Path d={glyphPath} strokeWidth={3.5} fill="none" />
    </>
  );
}

// Shapes inherit the line colour as their stroke and the paper colour as their fill.
const DRAWINGS = {
  truck: ({ fill, detail }) => (
    <>
      <Rect x={62} y={34} width={72} height={52} rx={5} />
      <Path d="M80 43v34M98 43v34M116 43v34" stroke={detail} />
      <Path d="M26 90V70l9-20a5 5 0 0 1 5-3h17v39h77v7H29a3 3 0 0 1-3-3z" fill={fill} />
      <Path d="M35 69l6-15h9v15z" />
      <Circle cx={45} cy={94} r={10} />
      <Circle cx={112} cy={94} r={10} />
      <Circle cx={45} cy={94} r={3} fill={fill} />
      <Circle cx={112} cy={94} r={3} fill={fill} />
    </>
  ),
  clipboard: ({ fill, detail }) => (
    <>
      <Rect x={48} y={22} width={64} height={82} rx={8} />
      <Rect x={66} y={15} width={28} height={14} rx={5} fill={fill} />
      <Path d="M59 47l4 4 7-8M59 66l4 4 7-8" fill="none" />
      <Circle cx={64} cy={86} r={4.5} stroke={detail} />
      <Path d="M79 48h22M79 67h22M79 86h14" stroke={detail} />
    </>
  ),
  bell: ({ fill, detail }) => (
    <>
      <Circle cx={80} cy={91} r={10} fill={fill} />
      <Circle cx={80} cy={22} r={5} fill={fill} />
      <Path d="M47 89c-2 0-3-3-1-5 6-6 9-12 9-22V51a25 25 0 0 1 50 0v11c0 10 3 16 9 22 2 2 1 5-1 5z" />
      <Path
        d="M65 53a15 15 0 0 1 9-15M59 79h42M42 50a38 38 0 0 1 9-22M118 50a38 38 0 0 0-9-22"
        stroke={detail}
        fill="none"
      />
    </>
  ),
  search: ({ fill, detail }) => (
    <>
      <Rect x={40} y={20} width={62} height={80} rx={8} />
      <Path d="M52 36h36M52 50h20M52 64h14M52 78h16" stroke={detail} />
      <Path d="M110 78l17 17a5 5 0 0 1-7 7l-17-17z" />
      <Circle cx={95} cy={69} r={21} fill={fill} />
      <Path d="M83 68a12 12 0 0 1 11-11" fill="none" />
    </>
  ),
  people: ({ fill, detail }) => (
    <>
      <Circle cx={103} cy={48} r={13} fill={fill} />
      <Path d="M80 104V90a22 22 0 0 1 22-22h2a22 22 0 0 1 22 22v14z" fill={fill} />
      <Circle cx={66} cy={41} r={16} />
      <Path d="M36 104V92a26 26 0 0 1 26-26h8a26 26 0 0 1 26 26v12z" />
      <Path d="M57 73l9 10 9-10M66 83v14" stroke={detail} fill="none" />
    </>
  ),
  calendar: ({ fill, detail }) => (
    <>
      <Rect x={38} y={26} width={84} height={78} rx={8} />
      <Path d="M38 47V34a8 8 0 0 1 8-8h68a8 8 0 0 1 8 8v13z" fill={fill} />
      <Path d="M59 18v16M101 18v16" />
      <Path d="M52 61h9M76 61h9M99 61h9M52 76h9M99 76h9M52 91h9M76 91h9" stroke={detail} />
      <Rect x={73} y={69} width={15} height={14} rx={4} fill={fill} />
    </>
  ),
  cloud: (colors) => <Cloud {...colors} glyphPath="M80 76v11M80 93v.5" />,
  cloudCheck: (colors) => <Cloud {...colors} glyphPath="M72 85l6 6 10-12" />,
  wrench: ({ fill, detail }) => (
    <>
      <Path d="M104 74h16l8 14-8 14h-16l-8-14z" fill={fill} />
      <Circle cx={112} cy={88} r={6} />
      <Path d="M101 21a24 24 0 0 0-31 31L39 84a10.5 10.5 0 0 0 15 15l31-32a24 24 0 0 0 31-31l-14 14-12-3-3-12z" />
      <Path d="M49 89l22-23" stroke={detail} />
    </>
  ),
  map: ({ fill, detail }) => (
    <>
      <Path d="M32 44l32-9 32 9 32-9v60l-32 9-32-9-32 9z" />
      <Path d="M64 35l32 9v60l-32-9z" fill={fill} />
      <Path d="M42 86c12-22 24-4 36-8s14-4 26-12" strokeDasharray="1 6" fill="none" />
      <Path d="M108 62C98 50 93 43 93 34a15 15 0 0 1 30 0c0 9-5 16-15 28z" />
      <Circle cx={108} cy={34} r={5} fill={detail} />
    </>
  ),
  document: ({ fill, detail }) => (
    <>
      <Rect x={42} y={28} width={58} height={76} rx={7} fill={fill} />
      <Path d="M61 17h36l19 19v52a7 7 0 0 1-7 7H61a7 7 0 0 1-7-7V24a7 7 0 0 1 7-7z" />
      <Path d="M97 17v14a5 5 0 0 0 5 5h14z" fill={fill} />
      <Path d="M66 38h18M66 51h38M66 63h38" stroke={detail} />
      <Path d="M66 82c6-12 8-10 8-2 4-6 6-5 8 0 4-3 8-2 14-1" fill="none" />
    </>
  ),
};

export function Illustration({ name, width = 176 }) {
  const { colors } = useTheme();
  const { line, detail, paper } = colors.drawing;
  return (
    <Svg aria-hidden width={width} height={width * 0.75} viewBox="0 0 160 120">
      <Circle cx={80} cy={60} r={58} fill={colors.drawing.fill} opacity={0.55} />
      <G strokeWidth={2.25} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M14 34h8M18 30v8M141 62h8M145 58v8M137 22v.1M12 72v.1" stroke={detail} />
        <G stroke={line} fill={paper}>
          {DRAWINGS[name](colors.drawing)}
        </G>
      </G>
    </Svg>
  );
}

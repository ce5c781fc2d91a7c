import { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { buildSignaturePath } from '../../domain/signature';

export function SignatureInk({ signature, strokeWidth }) {
  const { colors } = useTheme();
  return (
    <Path
      d={buildSignaturePath(signature)}
      fill="none"
      stroke={colors.text}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

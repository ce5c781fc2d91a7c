import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { resolveColor } from '../../theme/tokens';

export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <MaterialCommunityIcons name={name} size={size} color={resolveColor(colors, color)} />
    </View>
  );
}

import { View } from 'react-native';
import { spacing } from '../../theme/tokens';

export function Stack({ gap = 'md', align, style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap], alignItems: align }, style]} {...viewProps} />;
}

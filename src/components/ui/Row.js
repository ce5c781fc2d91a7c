import { View } from 'react-native';
import { spacing } from '../../theme/tokens';

export function Row({ gap = 'md', justify, align = 'center', wrap = false, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    justifyContent: justify,
    alignItems: align,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

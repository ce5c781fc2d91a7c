import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  centredColumn: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
});

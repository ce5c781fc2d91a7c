import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { CardToneContext } from './CardToneContext';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary', size = 42 }) {
  const { colors } = useTheme();
  const cardTone = useContext(CardToneContext);
  const backgroundColor = cardTone === 'tint' ? colors.card : colors.tones[tone].fill;
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.29) };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.53)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

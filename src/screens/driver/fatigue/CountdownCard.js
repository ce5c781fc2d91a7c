import { StyleSheet, View } from 'react-native';
import { Card, Pill, Row, Stack, Text, useIsNarrow } from '../../../components/ui';
import { useUser } from '../../../context/AccountContext';
import { useTheme } from '../../../context/ThemeContext';
import { useFatigue } from '../../../hooks/useFatigue';
import { getDutyStatusBadge } from '../../../utils/fatigueLabels';
import { CountdownRing } from './CountdownRing';
import { describeCountdown } from './describeCountdown';

function getPalette(colors, alertSeverity) {
  if (alertSeverity === 'warn') {
    const { fill, outline, dot, text } = colors.tones.warning;
    return { fill, border: dot, track: outline, arc: dot, text, secondaryText: text };
  }
  const isCritical = alertSeverity === 'critical';
  const fill = isCritical ? colors.dangerFill : colors.primaryFill;
  return {
    fill,
    border: fill,
    track: colors.onPrimaryFillTrack,
    arc: colors.onPrimaryFill,
    text: colors.onPrimaryFill,
    secondaryText: isCritical ? colors.onPrimaryFill : colors.onPrimaryFillSecondary,
  };
}

export function CountdownCard({ isOnShift }) {
  const { colors } = useTheme();
  const { timeZone } = useUser();
  const isNarrow = useIsNarrow();
  const fatigue = useFatigue();
  const countdown = describeCountdown(fatigue, timeZone);
  const palette = getPalette(colors, fatigue?.alertSeverity);

  const details = (
    <View>
      {countdown.details.filter(Boolean).map((detail) => (
        <Text key={detail} variant="meta" color={palette.secondaryText}>
          {detail}
        </Text>
      ))}
    </View>
  );

  return (
    <Card style={{ backgroundColor: palette.fill, borderColor: palette.border }}>
      <Stack gap="sm">
        <Row gap={isNarrow ? 'md' : 'lg'}>
          <CountdownRing countdown={countdown} palette={palette} />
          <Stack gap="sm" style={styles.labels}>
            <Pill {...getDutyStatusBadge({ activity: fatigue?.activity, isOnShift })} />
            <Text variant={isNarrow ? 'heading' : 'title'} color={palette.text}>
              {countdown.title}
            </Text>
            {isNarrow ? null : details}
          </Stack>
        </Row>
        {isNarrow ? details : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });

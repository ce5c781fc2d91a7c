import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { useUser } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { useFatigue } from '../../../hooks/useFatigue';
import { useFatigueNotifications } from '../../../hooks/useFatigueNotifications';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../../theme/tokens';
import { describeRestDue, formatRestDueTitle, REST_NOW_TITLE } from '../../../utils/fatigueAlerts';

function AlertBar({ fatigue, topInset, onLayout }) {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const { timeZone } = useUser();
  const isOverdue = fatigue.alertSeverity === 'critical';
  const tone = isOverdue ? 'danger' : 'warning';
  const { fill, dot } = colors.tones[tone];
  const title = isOverdue ? REST_NOW_TITLE : formatRestDueTitle(fatigue.effectiveMinutesRemaining);
  useAnnouncement(title);

  useEffect(() => {
    haptics.warning();
  }, [haptics, isOverdue]);

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      onLayout={onLayout}
      style={[
        styles.bar,
        { backgroundColor: fill, borderColor: dot, paddingTop: topInset + spacing.sm },
      ]}
    >
      <Icon name={isOverdue ? 'alert-octagon' : 'timer-alert-outline'} size={28} color={tone} />
      <View style={styles.fill}>
        <Text variant="heading" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {title}
        </Text>
        <Text variant="meta" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {describeRestDue(fatigue, { isOverdue, timeZone })}
        </Text>
      </View>
    </View>
  );
}

/**
 * Raises the driver's fatigue alerts over every screen. The bar is added to the top safe-area
 * inset, so that headers move down while screens keep the full height that keyboard avoidance needs.
 */
export function FatigueAlertFrame({ children }) {
  useFatigueNotifications();
  const fatigue = useFatigue();
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const hasAlert = Boolean(fatigue?.alertSeverity);
  const contentInsets = useMemo(
    () => (hasAlert ? { ...insets, top: Math.max(insets.top, barHeight) } : insets),
    [barHeight, hasAlert, insets],
  );

  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {hasAlert ? (
        <AlertBar
          fatigue={fatigue}
          topInset={insets.top}
          onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 2,
  },
});

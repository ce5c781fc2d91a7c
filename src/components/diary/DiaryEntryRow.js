import { View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import {
  ACTIVITY_ICONS,
  ACTIVITY_LABELS,
  ACTIVITY_TONES,
  describeBlockTimes,
  describeEntryVehicle,
  describeFormerRow,
  describeMidnightCrossing,
  listHistoryLines,
  listRowBadges,
} from '../../utils/diaryLabels';
import { formatCoordinates, formatMinutes, joinDetails } from '../../utils/format';
import { Icon, IconTile, Pill, Row, Stack, Text, Touchable, useIsNarrow } from '../ui';

export function RowTile(tileProps) {
  return <IconTile size={useIsNarrow() ? 30 : 42} {...tileProps} />;
}

function DetailLine({ icon, text }) {
  if (!text) return null;
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color="secondary" />
      <Text variant="meta" color="secondary">
        {text}
      </Text>
    </Row>
  );
}

function RowChanges({ row, day }) {
  const styles = useStyles(createStyles);
  const badges = listRowBadges(row);
  const historyLines = listHistoryLines(row, day);
  return (
    <>
      {badges.length > 0 ? (
        <Row gap="xs" wrap>
          {badges.map((badge) => (
            <Pill key={badge.label} {...badge} />
          ))}
        </Row>
      ) : null}
      {historyLines.length > 0 ? (
        <Stack gap="sm" style={styles.history}>
          {historyLines.map(({ label, text }, index) => (
            <View key={index}>
              <Text variant="caption" color="secondary">
                {label}
              </Text>
              <Text variant="meta">{text}</Text>
            </View>
          ))}
        </Stack>
      ) : null}
    </>
  );
}

export function DiaryEntryRow({ row, day, onPress }) {
  const styles = useStyles(createStyles);
  const { entry, kind } = row;

  const content = (
    <>
      <RowTile icon={ACTIVITY_ICONS[kind]} tone={ACTIVITY_TONES[kind]} />
      <Stack gap="sm" style={styles.body}>
        <Row gap="xs" style={styles.summary}>
          <View style={styles.body}>
            <Text variant="bodyStrong">
              {joinDetails(ACTIVITY_LABELS[kind], describeBlockTimes(row, day))}
            </Text>
            <Text variant="meta" color="secondary">
              {joinDetails(formatMinutes(row.minutes), describeEntryVehicle(entry))}
            </Text>
            <DetailLine icon="map-marker-outline" text={formatCoordinates(entry)} />
            <DetailLine icon="weather-night" text={describeMidnightCrossing(row, day)} />
          </View>
          {onPress ? <Icon name="chevron-right" color="secondary" /> : null}
        </Row>
        {entry.note ? <Text variant="meta">“{entry.note}”</Text> : null}
        <RowChanges row={row} day={day} />
      </Stack>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress(entry)} style={styles.row} pressedStyle={styles.pressed}>
      {content}
    </Touchable>
  );
}

/** An entry that a correction removed, or moved to another day. */
export function FormerEntryRow({ row, day }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <RowTile icon="history" tone="neutral" />
      <Stack gap="sm" style={styles.body}>
        <Row style={styles.summary}>
          <Text variant="bodyStrong">{describeFormerRow(row, day)}</Text>
        </Row>
        <RowChanges row={row} day={day} />
      </Stack>
    </View>
  );
}

const createStyles = (colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.pressed },
  body: { flex: 1 },
  summary: { minHeight: 42 },
  history: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.page },
});

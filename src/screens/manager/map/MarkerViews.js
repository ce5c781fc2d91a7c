import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../components/ui';
import { useStyles, useTheme } from '../../../context/ThemeContext';
import { fontFamilies, radii, spacing } from '../../../theme/tokens';
import { LIVE_STATUS_BADGES } from './liveLabels';

const DISC_SIZE = 38;
const HALO_SIZE = 48;
const LABEL_HEIGHT = 18;

export const VehicleMarkerView = memo(function VehicleMarkerView({
  rego,
  status,
  headingDeg,
  isStale,
  isSelected,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { icon, tone } = LIVE_STATUS_BADGES[status];
  const hasHeading = headingDeg !== null;
  return (
    <View collapsable={false} style={styles.marker}>
      <View style={[styles.halo, isSelected && styles.selectedHalo]}>
        <View
          style={[
            styles.disc,
            isStale && styles.staleDisc,
            { backgroundColor: colors.tones[tone].dot },
          ]}
        >
          <Icon
            name={hasHeading ? 'navigation' : icon}
            size={19}
            color={colors.onAccent}
            style={hasHeading && { transform: [{ rotate: `${headingDeg}deg` }] }}
          />
          {isStale ? (
            <Text variant="caption" allowFontScaling={false} style={styles.staleText}>
              Stale
            </Text>
          ) : null}
        </View>
      </View>
      <View style={styles.label}>
        <Text variant="caption" allowFontScaling={false} style={styles.labelText}>
          {rego}
        </Text>
      </View>
    </View>
  );
});

export const ClusterMarkerView = memo(function ClusterMarkerView({ count, hasProblem }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View collapsable={false} style={styles.halo}>
      <View style={[styles.disc, styles.clusterDisc]}>
        <Text variant="bodyStrong" color="onPrimary" allowFontScaling={false}>
          {count}
        </Text>
      </View>
      {hasProblem ? (
        <View style={styles.badge}>
          <Icon name="exclamation-thick" size={12} color={colors.onAccent} />
        </View>
      ) : null}
    </View>
  );
});

const CENTRED_CIRCLE = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill };

const createStyles = (colors) => ({
  // The padding balances the label, so that the disc is at the view's centre.
  marker: { alignItems: 'center', paddingTop: LABEL_HEIGHT },
  halo: {
    ...CENTRED_CIRCLE,
    minWidth: HALO_SIZE,
    height: HALO_SIZE,
    paddingHorizontal: (HALO_SIZE - DISC_SIZE) / 2,
  },
  selectedHalo: { backgroundColor: colors.primary },
  disc: {
    ...CENTRED_CIRCLE,
    minWidth: DISC_SIZE,
    height: DISC_SIZE,
    borderWidth: 3,
    borderColor: colors.card,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
  staleDisc: { flexDirection: 'row', gap: 2, paddingLeft: spacing.xs, paddingRight: 6 },
  staleText: { color: colors.onAccent },
  clusterDisc: { paddingHorizontal: spacing.xs, backgroundColor: colors.primaryFill },
  badge: {
    ...CENTRED_CIRCLE,
    position: 'absolute',
    top: 0,
    right: 0,
    width: 18,
    height: 18,
    backgroundColor: colors.tones.danger.dot,
  },
  label: {
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.plate,
    backgroundColor: colors.card,
  },
  labelText: { fontFamily: fontFamilies.mono },
});

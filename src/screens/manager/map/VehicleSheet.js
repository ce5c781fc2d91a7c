import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  IconButton,
  Pill,
  Plate,
  Row,
  Text,
  useBottomInset,
  useIsNarrow,
} from '../../../components/ui';
import { layoutStyles } from '../../../components/ui/layoutStyles';
import { useOverlayFocus } from '../../../components/ui/useOverlayFocus';
import { useStyles } from '../../../context/ThemeContext';
import { useCall } from '../../../hooks/useCall';
import { radii, spacing } from '../../../theme/tokens';
import { formatInteger, joinDetails } from '../../../utils/format';
import { describeVehicle } from '../../../utils/labels';
import { describeRestFigure, describeShift, formatPingAge, LIVE_STATUS_BADGES } from './liveLabels';

const MAX_HEIGHT_RATIO = 0.55;

function DragHandle() {
  return <View style={useStyles(createStyles).handle} />;
}

function Figure({ value, label, color }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.grow}>
      <Text variant="heading" color={color}>
        {value}
      </Text>
      <Text variant="meta" color="secondary">
        {label}
      </Text>
    </View>
  );
}

function Figures({ liveVehicle }) {
  const { position, driver, isStale, pingAgeMs } = liveVehicle;
  const speedKmh = position?.speedKmh ?? null;
  return (
    <Row align="flex-start" wrap>
      <Figure
        label={isStale ? 'Last speed' : 'Speed'}
        value={speedKmh === null ? '–' : `${formatInteger(speedKmh)} km/h`}
      />
      <Figure
        label={isStale ? 'Last ping · stale' : 'Last ping'}
        value={position ? formatPingAge(pingAgeMs) : 'None yet'}
        color={isStale ? 'warning' : undefined}
      />
      {driver ? <Figure {...describeRestFigure(liveVehicle)} /> : null}
    </Row>
  );
}

function Actions({ liveVehicle: { vehicle, driver, shiftId } }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const call = useCall();
  const actionStyle = [styles.action, useIsNarrow() && styles.halfAction];
  const getLinkProps = (routeName, params) => ({
    variant: 'secondary',
    size: 'small',
    style: actionStyle,
    onPress: () => navigation.navigate(routeName, params),
  });
  return (
    <Row gap="sm" wrap>
      {driver?.phone ? (
        <Button
          label="Call"
          icon="phone-outline"
          size="small"
          style={actionStyle}
          onPress={() => call(driver.phone)}
        />
      ) : null}
      {driver ? (
        <Button label="Diary" {...getLinkProps('DriverDiary', { driverId: driver.id })} />
      ) : null}
      {shiftId ? (
        <Button label="Run-sheet" {...getLinkProps('ShiftRunSheet', { shiftId })} />
      ) : null}
      <Button label="Vehicle" {...getLinkProps('Vehicle', { vehicleId: vehicle.id })} />
    </Row>
  );
}

/** Unlike the kit's Sheet it is not modal: the map and the tab bar stay usable. */
export function VehicleSheet({ liveVehicle, onClose }) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const isNarrow = useIsNarrow();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { vehicle, driver, trailerRegos, status } = liveVehicle;
  const title = driver?.name ?? describeVehicle(vehicle);
  const trailers = trailerRegos.length > 0 && `towing ${trailerRegos.join(', ')}`;
  useOverlayFocus(onClose);

  return (
    <View style={styles.overlay}>
      <View style={[layoutStyles.centredColumn, styles.column]}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          handleComponent={DragHandle}
          backgroundComponent={null}
          style={styles.sheet}
          onClose={onClose}
        >
          <BottomSheetView style={{ paddingBottom: bottomInset }}>
            <ScrollView
              role="dialog"
              aria-label={title}
              alwaysBounceVertical={false}
              style={{ maxHeight }}
              contentContainerStyle={styles.content}
            >
              <View>
                <Row gap="sm">
                  <Text variant="title" style={layoutStyles.fill}>
                    {title}
                  </Text>
                  {isNarrow ? null : <Plate rego={vehicle.rego} />}
                  <IconButton
                    variant="plain"
                    icon="close"
                    label="Close"
                    style={styles.close}
                    onPress={onClose}
                  />
                </Row>
                <Text variant="meta" color="secondary">
                  {joinDetails(isNarrow && vehicle.rego, describeShift(liveVehicle), trailers)}
                </Text>
              </View>
              {status === 'out_of_service' ? <Pill {...LIVE_STATUS_BADGES[status]} /> : null}
              <Figures liveVehicle={liveVehicle} />
              <Actions liveVehicle={liveVehicle} />
            </ScrollView>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </View>
  );
}

const createStyles = (colors) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  column: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: colors.floatingShadow,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.neutral.outline,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  close: { marginVertical: -spacing.sm, marginRight: -spacing.md, marginLeft: -spacing.xs },
  grow: { flexGrow: 1 },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
  halfAction: { flexBasis: '40%' },
});

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill, ScreenFrame, Stack, Text } from '../../../components/ui';
import { buildPath } from '../../../domain/navigation/path';
import { decodePolyline } from '../../../domain/navigation/polyline';
import { advanceProgress, INITIAL_PROGRESS } from '../../../domain/navigation/progress';
import { useRepeatedCall } from '../../../hooks/useTruckRoute';
import { COMPACT_FONT_SCALE_LIMIT, sizes, spacing } from '../../../theme/tokens';
import { ManoeuvreCard } from './ManoeuvreCard';
import { RouteDrawing } from './RouteDrawing';
import { formatCombination } from './routeLabels';
import { RouteWarning } from './RouteWarning';
import { StepsSheet } from './StepsSheet';
import { TripPanel } from './TripPanel';
import { usePausedNotice } from './usePausedNotice';
import { useSpokenGuidance } from './useSpokenGuidance';

function useProgress(path, position) {
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  if (position !== progress.position) setProgress(advanceProgress(path, progress, position));
  return progress;
}

/** Follows one route. Key it by the route, so that progress and speech restart with a new one. */
export function Guidance({ stop, truckRoute, position, hasGps }) {
  const { route, recalculate } = truckRoute;
  const { polyline, steps, combination } = route;
  const path = useMemo(() => buildPath(decodePolyline(polyline), steps), [polyline, steps]);
  const progress = useProgress(path, position);
  const voice = useSpokenGuidance(path, progress);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useRepeatedCall(recalculate, progress.status === 'off_route');
  usePausedNotice(progress.status !== 'arrived');

  return (
    <ScreenFrame>
      <View style={styles.column}>
        <Stack gap="sm" style={styles.top}>
          <ManoeuvreCard stop={stop} path={path} progress={progress} />
          <Pill tone="primary" icon="truck-outline" label={formatCombination(combination)} />
          <RouteWarning truckRoute={truckRoute} hasGps={hasGps} />
        </Stack>
        <RouteDrawing stop={stop} path={path} progress={progress} />
        <Text
          variant="meta"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.credit}
        >
          Signs and permits come first · ©&nbsp;OpenStreetMap&nbsp;contributors
        </Text>
        <TripPanel
          stop={stop}
          path={path}
          progress={progress}
          voice={voice}
          onRecalculate={recalculate}
          onShowSteps={() => setIsSheetOpen(true)}
        />
      </View>
      <StepsSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        stop={stop}
        path={path}
        alongM={progress.alongM}
        combination={combination}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  top: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  credit: { flexShrink: 0, padding: spacing.sm, fontSize: 12, lineHeight: 16 },
});

import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PagedListCard } from '../../../components/PagedListCard';
import {
  Banner,
  ChipRow,
  EmptyState,
  Header,
  IconButton,
  ListScreen,
  QueryState,
  Row,
  Screen,
  SearchField,
  Sheet,
  Skeleton,
  Stack,
  StaleBanner,
  useBottomInset,
} from '../../../components/ui';
import { layoutStyles } from '../../../components/ui/layoutStyles';
import { useUser } from '../../../context/AccountContext';
import { useStyles } from '../../../context/ThemeContext';
import { searchLiveVehicles } from '../../../domain/liveVehicle';
import { useLiveVehicles } from '../../../hooks/useLiveVehicles';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { formatCount } from '../../../utils/format';
import { ClusteredMap } from './ClusteredMap';
import { buildLiveFilterOptions, LIVE_FILTERS } from './liveLabels';
import { LiveVehicleRow } from './LiveVehicleRow';
import { VehicleSheet } from './VehicleSheet';

// The search field and the chips, at the default text size.
const CONTROLS_HEIGHT = 122;
const SKELETON_CHIP_WIDTHS = [68, 92, 96];

function LiveFleet({ query, liveVehicles }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const mapRef = useRef(null);
  const [isListShown, setIsListShown] = useState(false);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('all');
  const [selectedId, setSelectedId] = useState(null);
  const [spotIds, setSpotIds] = useState([]);

  const searchResults = useMemo(
    () => searchLiveVehicles(liveVehicles, search),
    [liveVehicles, search],
  );
  const shownVehicles = useMemo(
    () => searchResults.filter(LIVE_FILTERS[filter].matches),
    [filter, searchResults],
  );
  const selectedVehicle = liveVehicles.find(({ id }) => id === selectedId);
  const spotVehicles = liveVehicles.filter(({ id }) => spotIds.includes(id));
  // Search results are listed, because a match may be off the screen or have no position.
  const isListVisible = isListShown || search !== '';
  const hasPosition = shownVehicles.some(({ position }) => position);

  function selectVehicle({ id, position }) {
    setSelectedId(id);
    setSpotIds([]);
    if (!position) return;
    showMap();
    mapRef.current.panTo(position);
  }

  function selectFilter(nextFilter) {
    setFilter(nextFilter);
    setSelectedId(null);
    mapRef.current.fitVehicles(searchResults.filter(LIVE_FILTERS[nextFilter].matches));
  }

  function showMap() {
    Keyboard.dismiss();
    setSearch('');
    setIsListShown(false);
  }

  function showList() {
    setSelectedId(null);
    setIsListShown(true);
  }

  function clearFilters() {
    setSearch('');
    setFilter('all');
  }

  const controls = (
    <View style={[layoutStyles.centredColumn, styles.controls]}>
      <Row gap="sm">
        <SearchField
          placeholder="Find a truck or driver"
          value={search}
          onChangeText={(text) => {
            setSearch(text);
            setSelectedId(null);
          }}
          style={layoutStyles.fill}
        />
        {isListVisible ? (
          <IconButton icon="map-outline" label="Show map" onPress={showMap} />
        ) : (
          <IconButton icon="format-list-bulleted" label="Show list" onPress={showList} />
        )}
      </Row>
      <ChipRow
        options={buildLiveFilterOptions(searchResults, filter)}
        value={filter}
        onChange={selectFilter}
      />
      {isListVisible ? null : <StaleBanner query={query} />}
      {isListVisible || hasPosition ? null : (
        <Banner
          icon="map-marker-off-outline"
          message="No positions to show. A truck appears once its driver starts a shift."
          action={{ label: 'See list', onPress: showList }}
        />
      )}
    </View>
  );

  return (
    <View style={styles.page}>
      {/* The map stays mounted under the list, which keeps its camera. */}
      <View aria-hidden={isListVisible} style={StyleSheet.absoluteFill}>
        <ClusteredMap
          ref={mapRef}
          liveVehicles={shownVehicles}
          selectedVehicle={selectedVehicle}
          padding={{ top: insets.top + CONTROLS_HEIGHT, bottom: bottomInset }}
          onSelect={selectVehicle}
          onOpenSpot={(members) => setSpotIds(members.map(({ id }) => id))}
          onPress={() => setSelectedId(null)}
        />
        {hasPosition && !selectedVehicle ? (
          <IconButton
            icon="fit-to-screen-outline"
            label="Fit all trucks"
            style={[styles.fitButton, { bottom: bottomInset + spacing.lg }]}
            onPress={() => mapRef.current.fitVehicles(shownVehicles)}
          />
        ) : null}
      </View>
      <View style={[styles.top, { paddingTop: insets.top }, isListVisible && styles.topOfList]}>
        {controls}
      </View>
      {isListVisible ? (
        <ListScreen
          // The controls above already clear the status bar.
          header={<View />}
          query={query}
          items={shownVehicles}
          renderItem={({ item }) => <LiveVehicleRow liveVehicle={item} onPress={selectVehicle} />}
          empty={
            <EmptyState
              illustration="search"
              title="No trucks match"
              action={{ label: 'Show all trucks', onPress: clearFilters }}
            />
          }
        />
      ) : null}
      {selectedVehicle && isFocused ? (
        <VehicleSheet liveVehicle={selectedVehicle} onClose={() => setSelectedId(null)} />
      ) : null}
      <Sheet
        isOpen={spotVehicles.length > 0}
        title={`${formatCount(spotVehicles.length, 'truck')} here`}
        onClose={() => setSpotIds([])}
      >
        <PagedListCard
          items={spotVehicles}
          renderRow={(item) => (
            <LiveVehicleRow key={item.id} liveVehicle={item} onPress={selectVehicle} />
          )}
        />
      </Sheet>
    </View>
  );
}

function MapSkeleton() {
  const { height } = useWindowDimensions();
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      <Skeleton height={sizes.touchTarget} radius={radii.input} />
      <Row gap="sm">
        {SKELETON_CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={40} radius={radii.pill} />
        ))}
      </Row>
      <Skeleton height={height / 2} />
    </Stack>
  );
}

export function LiveMapScreen({ navigation }) {
  const isAdmin = useUser().role === 'admin';
  const { query, liveVehicles } = useLiveVehicles();
  if (liveVehicles.length > 0) return <LiveFleet query={query} liveVehicles={liveVehicles} />;

  const addVehicleAction = {
    label: 'Add a vehicle',
    icon: 'plus',
    onPress: () => navigation.navigate('VehicleForm'),
  };
  return (
    <Screen header={<Header title="Live Map" />} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<MapSkeleton />}>
        {() => (
          <EmptyState
            illustration="map"
            title="No vehicles yet – add one in Admin"
            message="Each truck shows here once its driver starts a shift."
            action={isAdmin ? addVehicleAction : undefined}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const createStyles = (colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  top: { pointerEvents: 'box-none' },
  topOfList: {
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.card,
    pointerEvents: 'auto',
  },
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  fitButton: { position: 'absolute', right: spacing.lg, boxShadow: colors.floatingShadow },
});

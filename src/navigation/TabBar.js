import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';
import { RAISED_OVERHANG, TabBarItem } from './TabBarItem';

const FLOATING_MAX_WIDTH = 520;

/** Lies over the screens, which clear it through BottomTabBarHeightContext. */
export function TabBar({ variant = 'docked', state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isFloating = variant === 'floating';

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  // Android drops touches outside a parent's bounds, so the container includes the raised button's
  // overhang and the visible surface is drawn behind it.
  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        isFloating && styles.floatingContainer,
        { paddingBottom: Math.max(insets.bottom, isFloating ? spacing.md : 0) },
      ]}
    >
      <View style={[styles.surface, isFloating ? styles.backdrop : styles.dockedSurface]} />
      <View role="tablist" style={[styles.tabs, isFloating && styles.floatingTabs]}>
        {isFloating ? <View style={[styles.surface, styles.floatingSurface]} /> : null}
        {state.routes.map((route, index) => {
          const { options } = descriptors[route.key];
          const isSelected = index === state.index;
          return (
            <TabBarItem
              key={route.key}
              label={options.title ?? route.name}
              icon={options.tabBarIconName}
              badge={options.tabBarBadge}
              isRaised={options.isRaised}
              isSelected={isSelected}
              onPress={() => selectTab(route, isSelected)}
            />
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (colors) => ({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  floatingContainer: { paddingHorizontal: spacing.md },
  tabs: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingTop: RAISED_OVERHANG,
    pointerEvents: 'box-none',
  },
  floatingTabs: { maxWidth: FLOATING_MAX_WIDTH, paddingHorizontal: spacing.xs },
  surface: {
    position: 'absolute',
    top: RAISED_OVERHANG,
    right: 0,
    bottom: 0,
    left: 0,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // Hides the content that would otherwise scroll into view below the floating bar.
  backdrop: { top: RAISED_OVERHANG + radii.sheet, backgroundColor: colors.page },
  dockedSurface: { borderTopWidth: 1 },
  floatingSurface: { borderWidth: 1, borderRadius: radii.sheet, boxShadow: colors.floatingShadow },
});

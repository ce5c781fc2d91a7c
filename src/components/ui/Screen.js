import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { FormScrollView } from './FormScrollView';
import { layoutStyles } from './layoutStyles';
import { ScreenFrame } from './ScreenFrame';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

export function Screen({ header, footer, children, onRefresh, isScrollable = true, scrollRef }) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const contentStyle = [
    layoutStyles.centredColumn,
    styles.content,
    { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
  ];

  return (
    <ScreenFrame header={header} footer={footer}>
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          contentContainerStyle={styles.scrollContainer}
          contentStyle={contentStyle}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[contentStyle, layoutStyles.fill]}>{children}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});

import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';
import { layoutStyles } from './layoutStyles';
import { useBottomInset } from './useBottomInset';

/** The page, header and docked footer, around a body that has no margins of its own. */
export function ScreenFrame({ header, footer, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.page, { paddingTop: header ? 0 : insets.top }]}>
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={layoutStyles.fill}
      >
        {header}
        <View style={layoutStyles.fill}>{children}</View>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            <View style={[layoutStyles.centredColumn, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = (colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  footer: { borderTopWidth: 1, borderTopColor: colors.outline, backgroundColor: colors.card },
  footerContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark, FormScrollView, Stack, Text } from '../../components/ui';
import { useStyles } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';

/** The blue brand block over a form, for the screens that come before the app itself. */
export function AuthLayout({ title, message, footnote, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <FormScrollView
        bounces={false}
        contentContainerStyle={styles.grow}
        contentStyle={styles.grow}
      >
        <Stack gap="sm" style={[styles.column, styles.hero]}>
          <View style={styles.mark}>
            <BrandMark size={56} isInverted />
          </View>
          <Text variant="display" color="onPrimary">
            {title}
          </Text>
          <Text color="onPrimarySecondary">{message}</Text>
        </Stack>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          <Stack gap="lg" style={[styles.column, styles.grow]}>
            {children}
            <View style={styles.grow} />
            <Text variant="meta" color="secondary" align="center">
              {footnote}
            </Text>
          </Stack>
        </View>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) => ({
  page: { flex: 1, backgroundColor: colors.primaryFill },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  hero: { paddingTop: spacing.xxl, paddingBottom: spacing.xl },
  mark: { marginBottom: spacing.sm },
  panel: {
    flexGrow: 1,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
});

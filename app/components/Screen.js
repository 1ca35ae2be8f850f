import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout.js';
import { sizes, spacing } from '../theme/metrics.js';
import { createStyles } from '../theme/theme.js';
import { FormScrollView } from './FormScrollView.js';
import { OfflineBanner } from './OfflineBanner.js';
import { ScreenHeader } from './ScreenHeader.js';

/**
 * The frame of every screen: header, offline banner, content and footer, clear of the keyboard and system bars.
 * - `title` and `actions` fill the standard header, and `header` replaces it. `isTab` marks a tab's screen.
 * - `toolbar` stays fixed below the header, and `footer` at the bottom.
 * - `sidebar` is a fixed column with the footer below it on a tablet, and follows the content on a phone.
 *   `isSidebarPinned` keeps it a column on a rotated phone too.
 * - `isWide` lifts the reading-width limit. With `isScrollable={false}`, the content brings its own list and gutters.
 */
export function Screen({
  title,
  actions,
  header,
  isTab,
  toolbar,
  footer,
  sidebar,
  isSidebarPinned,
  isWide,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const { isTablet, isShort, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const hasSideColumn = Boolean(sidebar) && (isTablet || (isShort && isSidebarPinned));
  const hasBottomBar = Boolean(footer) && !hasSideColumn;
  const bottomInset = isTab ? 0 : insets.bottom;
  const column = [styles.column, { maxWidth: isWide || sidebar ? sizes.wideContent : sizes.narrowContent }];
  const paddedColumn = [column, styles.spaced, { paddingHorizontal: gutter }];

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={styles.decoration} />
      {header ?? <ScreenHeader title={title} isTab={isTab} actions={actions} />}
      <OfflineBanner />
      {toolbar && <View style={[paddedColumn, styles.toolbar]}>{toolbar}</View>}
      <View style={[styles.body, hasSideColumn && column]}>
        {isScrollable ? (
          <FormScrollView
            ref={scrollRef}
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={[
              paddedColumn,
              styles.content,
              { paddingBottom: spacing.xl + (hasBottomBar ? 0 : bottomInset) },
            ]}
          >
            {children}
            {!hasSideColumn && sidebar}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, column, styles.stretched]}>{children}</View>
        )}
        {hasSideColumn && (
          <FormScrollView
            style={[styles.sidebar, { width: sizes.sidebar + gutter }]}
            contentContainerStyle={[
              styles.spaced,
              styles.content,
              { paddingRight: gutter, paddingBottom: spacing.xl + bottomInset },
            ]}
          >
            {sidebar}
            {footer}
          </FormScrollView>
        )}
      </View>
      {hasBottomBar && (
        <View style={[styles.footer, { paddingBottom: (isTab ? spacing.xl : spacing.md) + bottomInset }]}>
          <View style={paddedColumn}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  decoration: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 170,
    height: 140,
    borderBottomLeftRadius: 135,
    backgroundColor: colors.primaryFill,
    opacity: 0.7,
  },
  body: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  fill: { flex: 1 },
  stretched: { alignSelf: 'stretch' },
  column: { alignSelf: 'center', width: '100%' },
  spaced: { gap: spacing.md },
  toolbar: { paddingBottom: spacing.sm },
  content: { flexGrow: 1, paddingTop: spacing.xs },
  sidebar: { flexGrow: 0, flexShrink: 0 },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

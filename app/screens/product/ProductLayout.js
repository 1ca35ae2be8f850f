import { Stack } from '../../components/Stack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { createStyles } from '../../theme/theme.js';

/** One tree serves phones and tablets, so a rotation keeps the focused field and the gallery's position. */
export function ProductLayout({ gallery, buyingPanel, information }) {
  const styles = useStyles();
  const { isTablet, isShort } = useLayout();
  const hasColumns = isTablet || isShort;
  return (
    <Stack gap={hasColumns ? 'xl' : 'md'} style={hasColumns && styles.columns}>
      <Stack isFlexible={hasColumns}>
        {gallery}
        {hasColumns && information}
      </Stack>
      <Stack isFlexible={hasColumns}>
        {buyingPanel}
        {!hasColumns && information}
      </Stack>
    </Stack>
  );
}

const useStyles = createStyles(() => ({ columns: { flexDirection: 'row', alignItems: 'flex-start' } }));

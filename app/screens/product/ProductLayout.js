import { Stack } from '../../components/Stack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { createStyles } from '../../theme/theme.js';

/** One tree serves phones and tablets, so a rotation keeps the focused field and the gallery's position. */
export function ProductLayout({ gallery, buyingPanel, information }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  return (
    <Stack gap={isTablet ? 'xl' : 'md'} style={isTablet && styles.columns}>
      <Stack isFlexible={isTablet}>
        {gallery}
        {isTablet && information}
      </Stack>
      <Stack isFlexible={isTablet}>
        {buyingPanel}
        {!isTablet && information}
      </Stack>
    </Stack>
  );
}

const useStyles = createStyles(() => ({ columns: { flexDirection: 'row', alignItems: 'flex-start' } }));

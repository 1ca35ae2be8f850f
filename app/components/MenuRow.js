import { createStyles } from '../theme/theme.js';
import { Icon, IconDisc } from './Icon.js';
import { RowLabel } from './RowLabel.js';
import { Touchable } from './Touchable.js';

/** A row that leads to another screen. */
export function MenuRow({ icon, tone, label, description, trailing, ...props }) {
  return (
    <Touchable {...props} style={useStyles().row}>
      <IconDisc name={icon} tone={tone} size={40} />
      <RowLabel label={label} description={description} />
      {trailing}
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));

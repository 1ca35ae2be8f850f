/** Buttons whose action closes over the item, and so changes on every tap while their appearance does not. */
import { Button } from '../../../components/Button.js';
import { IconButton } from '../../../components/IconButton.js';
import { withStablePress } from '../../../components/withStablePress.js';

export const ItemButton = withStablePress(Button);
export const ItemIconButton = withStablePress(IconButton);

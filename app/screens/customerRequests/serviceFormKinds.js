/** The wording of each kind of form. `reasons` are offered as choices and sent as text. */
export const FORM_KINDS = {
  return: {
    icon: 'return-down-back-outline',
    actionLabel: 'Return an item',
    sendLabel: 'Send return request',
    reasons: [
      'No longer needed',
      'Ordered the wrong item',
      'Wrong item sent',
      'Doesn’t fit the space',
      'Another reason',
    ],
    descriptionHint: 'Say whether it has been unpacked, installed or used.',
    photoHint: 'Show the item and its packaging.',
  },
  damage: {
    icon: 'alert-circle-outline',
    actionLabel: 'Report damage',
    sendLabel: 'Send damage report',
    reasons: [
      'Dented or scratched',
      'Broken glass or parts',
      'Parts missing',
      'Doesn’t work on arrival',
      'Another reason',
    ],
    descriptionHint: 'Say where the damage is and whether the packaging was damaged too.',
    photoHint: 'Show the damage, the whole item and the packaging.',
  },
  warranty: {
    icon: 'shield-checkmark-outline',
    actionLabel: 'Make a warranty claim',
    sendLabel: 'Send warranty claim',
    reasons: ['Won’t turn on', 'Not heating or cooling', 'Leaking', 'Shows an error code', 'Another fault'],
    descriptionHint: 'Include the serial number, any error code and when the fault began.',
    photoHint: 'Show the fault and the rating plate.',
  },
};

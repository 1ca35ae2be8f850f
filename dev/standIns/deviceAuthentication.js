import { showSystemDialog } from './showSystemDialog.js';

const APPROVE_LABEL = 'Approve';

export const deviceAuthentication = {
  checkAvailability: async () => true,
  async authenticateUser({ reason }) {
    const label = await showSystemDialog({
      title: 'Face ID stand-in',
      message: reason,
      buttonLabels: [APPROVE_LABEL, 'Cancel'],
    });
    return label === APPROVE_LABEL;
  },
};

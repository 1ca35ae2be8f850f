import { Platform } from 'react-native';
import { Card } from '../../components/Card.js';
import { Checkbox } from '../../components/Checkbox.js';
import { changePaymentLock } from '../../purchase/paymentLock.js';
import { useServices } from '../../services/useServices.js';
import { showError } from '../../stores/feedbackStore.js';
import { usePaymentLockStore } from '../../stores/paymentLockStore.js';

const LABEL =
  Platform.OS === 'android'
    ? 'Ask for my fingerprint or screen lock'
    : 'Ask for Face ID, Touch ID or the passcode';

export function PaymentLockSetting() {
  const { deviceAuthentication } = useServices();
  const isEnabled = usePaymentLockStore((state) => state.isEnabled);
  const changeSetting = (isChecked) =>
    changePaymentLock(deviceAuthentication, isChecked).catch((error) =>
      showError("We couldn't change that", error),
    );
  return (
    <Card>
      <Checkbox
        label={LABEL}
        description="Before any payment with a saved card on this device. Useful on a shared kitchen tablet."
        isChecked={isEnabled}
        onChange={changeSetting}
      />
    </Card>
  );
}

import { NativeModules, Platform } from 'react-native';

// Only the native module is replaced, so the library's own validation and serialisation run.
const nativePayments = { canMakePayments: jest.fn(async () => true), show: jest.fn(), complete: jest.fn() };
NativeModules.Payments = nativePayments;
const { applePay } = require('../../../app/device/applePay.js');

const payment = { merchantIdentifier: 'merchant.example', amountPence: 120_005, orderId: 'order-1' };

test('Apple Pay is available on iOS only', async () => {
  expect(await applePay.checkAvailability(payment)).toBe(Platform.OS === 'ios');
});

if (Platform.OS === 'ios') {
  test('the sheet shows the exact total, binds the token to the order and reports the result', async () => {
    const token = { transactionIdentifier: 'T1', paymentData: '{"version":"EC_v1"}' };
    nativePayments.show.mockResolvedValueOnce(JSON.stringify({ token }));
    const result = await applePay.requestPayment(payment);

    const [methodData, details] = nativePayments.show.mock.lastCall;
    expect(JSON.parse(methodData)).toMatchObject({
      merchantIdentifier: 'merchant.example',
      currencyCode: 'GBP',
      countryCode: 'GB',
      applicationData: 'order-1',
    });
    expect(details.total.amount).toEqual({ currency: 'GBP', value: '1200.05' });
    expect(result.token).toEqual({ transactionIdentifier: 'T1', paymentData: { version: 'EC_v1' } });
    await result.completePayment(false);
    expect(nativePayments.complete).toHaveBeenCalledWith('fail');
  });

  test('closing the sheet gives null, and a failure to open it is an error', async () => {
    nativePayments.show.mockRejectedValueOnce({ code: 'payment_error' });
    expect(await applePay.requestPayment(payment)).toBeNull();
    nativePayments.show.mockRejectedValueOnce({ code: 'no_view_controller' });
    await expect(applePay.requestPayment(payment)).rejects.toThrow("Apple Pay couldn't start");
  });
}

/** Returns what a customer and the operating system can do to the app that `testingLibrary` has rendered. */
export function createControls({ act, fireEvent, screen, waitFor }) {
  const { AppState, DeviceEventEmitter, Linking, Platform } = require('react-native');

  /** Calls each listener of a mocked `emitter` that has not been removed. */
  function emitEvent({ addEventListener: { mock } }, event) {
    const listeners = mock.calls.filter(
      (call, index) => mock.results[index].value.remove.mock.calls.length === 0,
    );
    act(() => listeners.forEach(([, listener]) => listener(event)));
  }

  async function pressControl(role, name) {
    const [control] = await screen.findAllByRole(role, { name, disabled: false });
    fireEvent.press(control);
  }

  /** iOS has a wheel behind a button, and Android a dialog. Each sends its own native event. */
  async function choosePickerItem(label, itemPattern) {
    if (Platform.OS === 'ios') await pressControl('button', new RegExp(`^${label},`));
    const picker = (await screen.findAllByLabelText(label)).find(({ props }) => props.items);
    const index = picker.props.items.findIndex((item) => itemPattern.test(item.label));
    act(() => {
      if (Platform.OS === 'android') picker.props.onSelect({ nativeEvent: { position: index } });
      else
        picker.props.onChange({
          nativeEvent: { newIndex: index, newValue: picker.props.items[index].value },
        });
    });
  }

  /** Android's Back button, or the swipe from the edge on iOS, which the system cancels for a guarded screen. */
  function triggerSystemBack() {
    if (Platform.OS === 'android') return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    const { props } = screen.UNSAFE_root.findAllByType('RNSScreen').at(-1);
    const handleSwipe = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
    return act(() => handleSwipe({ nativeEvent: { dismissCount: 1 } }));
  }

  return {
    screen,
    act,
    waitFor,
    pressControl,
    choosePickerItem,
    triggerSystemBack,
    pressButton: (name) => pressControl('button', name),
    fillField: async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text),
    expectText: async (text) => expect(await screen.findAllByText(text)).not.toHaveLength(0),
    receiveLink: (url) => emitEvent(Linking, { url }),
    setAppState: (state) => emitEvent(AppState, state),
  };
}

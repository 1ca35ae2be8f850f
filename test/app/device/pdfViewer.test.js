import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { PdfOverlay, PdfViewer } from '../../../app/device/pdfViewer.js';

jest.mock('react-native-pdf', () => 'Pdf');

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const HomeScreen = () => null;
const DocumentScreen = ({ route }) => <PdfViewer fileUri={route.params.fileUri} />;
const listPdfViews = () => screen.UNSAFE_queryAllByType('Pdf');

function openDocument(fileUri) {
  act(() => navigationRef.navigate('Document', { fileUri }));
  screen.queryAllByTestId('pdf-placeholder').forEach((placeholder) => fireEvent(placeholder, 'layout'));
}

beforeEach(() => {
  View.prototype.measure.mockImplementation((callback) => callback(0, 0, 390, 700, 0, 100));
  return renderAsync(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
      </Stack.Navigator>
      <PdfOverlay />
    </NavigationContainer>,
  );
});

test('each document replaces the one before it, and is shown without trusting every certificate', () => {
  openDocument('file:///manual.pdf');
  act(() => navigationRef.goBack());
  openDocument('file:///invoice.pdf');

  expect(listPdfViews().map(({ props }) => props)).toMatchObject([
    { source: { uri: 'file:///invoice.pdf' }, trustAllCerts: false },
  ]);
  expect(isHiddenFromAccessibility(listPdfViews()[0])).toBe(false);
});

if (Platform.OS === 'android') {
  test('leaving a document hides its native view, without detaching it or changing its props', () => {
    openDocument('file:///manual.pdf');
    const [{ props }] = listPdfViews();
    act(() => navigationRef.goBack());

    const [view] = listPdfViews();
    expect(view.props).toBe(props);
    expect(isHiddenFromAccessibility(view)).toBe(true);
  });
}

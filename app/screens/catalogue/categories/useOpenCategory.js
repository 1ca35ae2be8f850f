import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a category above the current screen, once for a double tap. */
export function useOpenCategory() {
  const navigation = useNavigation();
  return (categoryId) => navigation.isFocused() && navigation.push('Category', { categoryId });
}

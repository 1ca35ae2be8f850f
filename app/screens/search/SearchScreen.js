import { Screen } from '../../components/Screen.js';

export function SearchScreen() {
  return <Screen title="Search" isTab />;
}

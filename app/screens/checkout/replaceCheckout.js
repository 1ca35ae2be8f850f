import { CommonActions } from '@react-navigation/native';

/** Shows the screen `name` in place of the current one and of each checkout below, which has nothing left to sell. */
export function replaceCheckout(navigation, name, params) {
  navigation.dispatch((state) => {
    const routes = state.routes.slice(0, -1).filter((route) => route.name !== 'Checkout');
    return CommonActions.reset({ ...state, routes: [...routes, { name, params }], index: routes.length });
  });
}

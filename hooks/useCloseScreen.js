import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns `closeScreen(nextRoute)`, which removes this screen or replaces it with `nextRoute`
 * (`{ name, params }`). Use it after an `await`: `goBack` and `replace` act on the top screen, which
 * may be another one by then.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const route = useRoute();

  return (nextRoute) => {
    const { key: target, routes } = navigation.getState();
    if (!routes.some(({ key }) => key === route.key)) return;
    const action = nextRoute
      ? StackActions.replace(nextRoute.name, nextRoute.params)
      : StackActions.pop();
    navigation.dispatch({ ...action, target, source: route.key });
  };
}

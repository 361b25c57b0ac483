import { StackActions } from '@react-navigation/native';

/** Opens the targets of `parseLink`. A later target replaces one that is waiting behind the paywall. */
export function createLinkOpener(navigationRef, subscription) {
  let unsubscribePaywall = null;

  const getRoutes = () => navigationRef.getRootState().routes;

  function findRouteIndex({ name, params }) {
    return getRoutes().findIndex(
      (route) => route.name === name && route.params?.sessionId === params?.sessionId,
    );
  }

  /** Returns to a screen that is already in the stack, which keeps its state and its params. */
  function showScreen({ name, params }) {
    const routeIndex = findRouteIndex({ name, params });
    const popCount = getRoutes().length - 1 - routeIndex;
    if (routeIndex === -1) navigationRef.dispatch(StackActions.push(name, params));
    else if (popCount > 0) navigationRef.dispatch(StackActions.pop(popCount));
  }

  function cancelPendingTarget() {
    unsubscribePaywall?.();
    unsubscribePaywall = null;
  }

  function showAfterPurchase(target) {
    showScreen({ name: 'Paywall', params: { reason: target.paywallReason } });
    unsubscribePaywall = navigationRef.addListener('state', () => {
      if (findRouteIndex({ name: 'Paywall' }) !== -1) return;
      cancelPendingTarget();
      if (subscription.isPremium()) showScreen(target);
    });
  }

  return function openTarget(target) {
    cancelPendingTarget();
    if (target.isTab) navigationRef.navigate('Home', { screen: target.name }, { pop: true });
    else if (target.paywallReason && !subscription.isPremium()) showAfterPurchase(target);
    else showScreen(target);
  };
}

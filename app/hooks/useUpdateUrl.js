import { useShopQuery } from '../api/shop.js';
import { useServices } from '../services/useServices.js';

function compareVersions(left, right) {
  const rightParts = right.split('.');
  return left.split('.').reduce((order, part, index) => order || Number(part) - Number(rightParts[index]), 0);
}

/** Returns the app's store page when the installed version is below the shop's minimum, and otherwise undefined. */
export function useUpdateUrl() {
  const { platform, version } = useServices().appRelease;
  const { data: requirement } = useShopQuery({ select: (shop) => shop.appVersions?.[platform] });
  if (requirement && compareVersions(version, requirement.minimumVersion) < 0) return requirement.storeUrl;
}

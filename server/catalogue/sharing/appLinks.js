/** The files through which iOS and Android let the app open this server's links. An unconfigured app is omitted. */

export function buildAppleAssociation({ iosAppId }) {
  const components = [{ '/': '/p/*' }, { '/': '/c/*' }];
  return { applinks: { details: iosAppId ? [{ appIDs: [iosAppId], components }] : [] } };
}

export function buildAndroidAssetLinks({ androidPackage, androidCertificateFingerprints }) {
  if (androidCertificateFingerprints.length === 0) return [];
  const target = {
    namespace: 'android_app',
    package_name: androidPackage,
    sha256_cert_fingerprints: androidCertificateFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

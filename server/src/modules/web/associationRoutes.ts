import { createRouter } from '../../http/router.ts';
import { APP_LINK_PATHS } from '../../mail/appLinks.ts';

/** `ios.bundleIdentifier` and `android.package` in app.json. */
const APP_ID = 'app.etal.mobile';

/** The files by which iOS and Android verify that the app may open this host's links. */
export const associationRouter = createRouter();

associationRouter.get('/.well-known/apple-app-site-association', (c) => {
  const { APPLE_TEAM_ID } = c.var.context.config;
  if (!APPLE_TEAM_ID) {
    return c.notFound();
  }
  const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
  return c.json({
    applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
  });
});

associationRouter.get('/.well-known/assetlinks.json', (c) => {
  const { ANDROID_CERT_FINGERPRINTS } = c.var.context.config;
  if (!ANDROID_CERT_FINGERPRINTS) {
    return c.notFound();
  }
  const target = {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
  };
  return c.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
});

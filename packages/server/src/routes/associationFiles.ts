// The files through which iOS and Android verify that /p/ links open the app.
// A file is served only if its identifier is configured.

import { APPLICATION_ID, getPostPath } from '@hereabouts/shared';
import { Router } from 'express';
import type { Dependencies } from '../services/dependencies';

export function createAssociationFilesRouter({ config }: Dependencies): Router {
  const { appleTeamId, androidCertFingerprints } = config;
  const router = Router();

  if (appleTeamId) {
    router.get(
      '/.well-known/apple-app-site-association',
      (_request, response) => {
        const app = {
          appIDs: [`${appleTeamId}.${APPLICATION_ID}`],
          components: [{ '/': getPostPath('*') }],
        };
        response.json({ applinks: { details: [app] } });
      }
    );
  }

  if (androidCertFingerprints) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APPLICATION_ID,
            sha256_cert_fingerprints: androidCertFingerprints,
          },
        },
      ]);
    });
  }

  return router;
}

// /delete-account: account deletion through HTML forms, without the app.

import {
  codeRequestSchema,
  deletionRequestSchema,
  MAX_MESSAGE_BYTES,
  sessionRequestSchema,
} from '@hereabouts/shared';
import { Router, urlencoded, type RequestHandler } from 'express';
import { z } from 'zod';
import { handlePageErrors, setErrorStatus } from '../middleware/handleErrors';
import {
  renderConfirmationPage,
  renderEmailPage,
  renderResultPage,
  type DeletionForm,
} from '../pages/deletionPages';
import { sendPage, type Page } from '../pages/layout';
import { freezeAccountByCode } from '../services/accounts/freezeAccountByCode';
import { sendSignInCode } from '../services/auth/signInCodes';
import type { Dependencies } from '../services/dependencies';

const textSchema = z.string().catch('');
const formSchema = z.object({
  email: textSchema,
  code: textSchema,
  confirmation: textSchema,
});
const confirmationSchema = sessionRequestSchema.extend(
  deletionRequestSchema.shape
);

/** Sends the page that `submitForm` resolves with, or a form with its error. */
function handleForm(
  dependencies: Dependencies,
  submitForm: (values: DeletionForm['values'], ip?: string) => Promise<Page>
): RequestHandler {
  return async (request, response) => {
    const values = formSchema.parse(request.body ?? {});
    try {
      sendPage(response, await submitForm(values, request.ip));
    } catch (cause) {
      const error = setErrorStatus(dependencies, response, cause);
      const renderPage = error.fields?.email
        ? renderEmailPage
        : renderConfirmationPage;
      sendPage(response, renderPage({ values, error }));
    }
  };
}

export function createDeletionPagesRouter(dependencies: Dependencies): Router {
  const router = Router();
  router.use('/delete-account', urlencoded({ limit: MAX_MESSAGE_BYTES }));

  router.get('/delete-account', (_request, response) => {
    sendPage(response, renderEmailPage({ values: {} }));
  });

  router.post(
    '/delete-account',
    handleForm(dependencies, async (values, ip) => {
      const { email } = codeRequestSchema.parse(values);

      await sendSignInCode(dependencies, {
        email,
        ip,
        purpose: 'account deletion',
      });
      return renderConfirmationPage({ values: { email } });
    })
  );

  router.post(
    '/delete-account/confirm',
    handleForm(dependencies, async (values, ip) => {
      const credentials = confirmationSchema.parse(values);

      return renderResultPage(
        await freezeAccountByCode(dependencies, credentials, ip)
      );
    })
  );

  router.use(handlePageErrors(dependencies));
  return router;
}

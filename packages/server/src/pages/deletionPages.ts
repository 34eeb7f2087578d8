// The steps of /delete-account: address, code with confirmation, and result.

import {
  DELETION_CONFIRMATION,
  DELETION_EFFECTS,
  removeEmailTag,
  SIGN_IN_CODE_LENGTH,
  type ErrorCode,
} from '@hereabouts/shared';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { ApiError } from '../services/errors/ApiError';
import {
  renderIntro,
  renderNotice,
  renderRow,
  renderSection,
} from './fragments';
import { renderMessagePage, type Page } from './layout';

type FieldName = 'email' | 'code' | 'confirmation';

/** A submitted form, and the error that it caused. */
export interface DeletionForm {
  values: Partial<Record<FieldName, string>>;
  error?: ApiError;
}

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_code: 'That code is wrong or has expired.',
  rate_limited:
    'You’ve asked for too many codes. Use the latest one, or try again in an hour.',
  service_unavailable:
    'We’re having trouble right now. If a code reaches you, it still works. Otherwise try again in a moment.',
};

const EFFECTS_SECTION = renderSection(
  'What happens',
  DELETION_EFFECTS.map(effect => renderRow(effect, effect.tone))
);

function renderFormError({ error }: DeletionForm): SafeHtml | null {
  if (!error || error.fields) return null;

  const message =
    ERROR_MESSAGES[error.code] ?? 'Something went wrong. Try again.';
  return html`<div role="alert">
    ${renderNotice('circle-alert', 'disputed', message)}
  </div>`;
}

function renderField(
  { values, error }: DeletionForm,
  name: FieldName,
  label: string,
  attributes: SafeHtml
): SafeHtml {
  const message = error?.fields?.[name];

  return html`<div class="tight">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${values[name]}"
      required
      spellcheck="false"
      aria-invalid="${message !== undefined}"
      aria-errormessage="${name}-error"
      ${attributes}
    />
    ${message && html`<p id="${name}-error" class="field-error" role="alert">${message}</p>`}
  </div>`;
}

export function renderEmailPage(form: DeletionForm): Page {
  const title = 'Delete your account';
  const intro = renderIntro({
    iconName: 'trash',
    heading: title,
    summary:
      'You don’t need the app for this. We’ll send a code to check that it’s you.',
  });
  const emailField = renderField(
    form,
    'email',
    'E-mail address',
    html.raw`inputmode="email" autocomplete="email" autocapitalize="none"`
  );

  return {
    title,
    content: html`${intro}
      <form method="post" action="/delete-account">
        ${emailField}
        <button class="button primary">Send code</button>
      </form>
      ${EFFECTS_SECTION}`,
  };
}

export function renderConfirmationPage(form: DeletionForm): Page {
  const { email = '' } = form.values;
  const title = 'Confirm the deletion';
  const intro = renderIntro({
    iconName: 'mail',
    heading: title,
    summary: `Enter the code from our e-mail to ${removeEmailTag(email)}.`,
  });
  const fields = [
    renderField(
      form,
      'code',
      `${SIGN_IN_CODE_LENGTH}-digit code`,
      html.raw`inputmode="numeric" autocomplete="one-time-code"`
    ),
    renderField(
      form,
      'confirmation',
      `Type ${DELETION_CONFIRMATION} in capital letters`,
      html.raw`autocomplete="off" autocapitalize="characters"`
    ),
  ];

  return {
    title,
    content: html`${intro} ${renderFormError(form)}
      <form method="post" action="/delete-account/confirm">
        <input type="hidden" name="email" value="${email}" />
        ${fields}
        <button class="button disputed">Request deletion</button>
      </form>
      <p class="caption">
        No e-mail? Check your spam folder, or
        <a href="/delete-account">start again</a>.
      </p>
      ${EFFECTS_SECTION}`,
  };
}

export function renderResultPage(hasAccount: boolean): Page {
  return renderMessagePage(
    hasAccount
      ? {
          iconName: 'check',
          heading: 'Your account is being deleted',
          summary:
            'You’re signed out everywhere and your posts are hidden. Everything is erased within 24 hours.',
        }
      : {
          iconName: 'search',
          heading: 'Nothing to delete',
          summary: 'No Hereabouts account uses that e-mail address.',
        }
  );
}

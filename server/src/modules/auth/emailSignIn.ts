import { CODE_LIFETIME_MINUTES, type CodeVerification, type Session } from '@luumo/contract/auth';
import type { Language } from '@luumo/contract/common';

import type { Mail } from '../../adapters/mail/mailer';
import type { AppContext } from '../../context';
import { findOrCreateUser } from '../accounts/registration';
import { consumeCode, sendCode } from './codes';
import { createSession } from './sessions';

function buildCodeMail(to: string, code: string, language: Language): Mail {
  const content = {
    fr: {
      subject: `${code} est votre code Luumo`,
      paragraphs: [
        `Votre code de connexion Luumo : ${code}`,
        `Il est valable ${CODE_LIFETIME_MINUTES} minutes. Ne le donnez à personne.`,
        'Si vous n’avez rien demandé, ignorez ce message.',
      ],
    },
    en: {
      subject: `${code} is your Luumo code`,
      paragraphs: [
        `Your Luumo sign-in code: ${code}`,
        `It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not give it to anyone.`,
        'If you did not ask for it, ignore this message.',
      ],
    },
  }[language];
  return { to, subject: content.subject, text: content.paragraphs.join('\n\n') };
}

export function sendSignInCode(
  context: AppContext,
  email: string,
  ip: string,
  language: Language,
): Promise<void> {
  return sendCode(context, {
    subject: email,
    recipient: email,
    ip,
    deliverCode: (code) => context.mailer.sendMail(buildCodeMail(email, code, language)),
  });
}

export async function signInWithCode(
  context: AppContext,
  { email, code }: CodeVerification,
  language: Language,
): Promise<Session> {
  await consumeCode(context, email, code);
  return createSession(context, await findOrCreateUser(context, email, language));
}

import type { User } from '@luumo/contract/accounts';
import { CODE_LIFETIME_MINUTES, type PhoneVerification } from '@luumo/contract/auth';
import type { Language } from '@luumo/contract/common';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { consumeCode, issueCode } from '../auth/codes';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { assignPhone } from './ownership';

interface PhoneCodeRequest {
  userId: string;
  phone: string;
  ip: string;
  language: Language;
}

function getCodeSubject(userId: string, phone: string): string {
  return `phone:${userId}:${phone}`;
}

/** The wording keeps to the GSM-7 alphabet, which has no ç, ê or typographic apostrophe. */
function buildCodeSms(code: string, language: Language): string {
  return {
    fr: `${code} est votre code de vérification Luumo. Il est valable ${CODE_LIFETIME_MINUTES} minutes. Ne le donnez à personne.`,
    en: `${code} is your Luumo verification code. It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not give it to anyone.`,
  }[language];
}

export async function sendPhoneCode(
  context: AppContext,
  { userId, phone, ip, language }: PhoneCodeRequest,
): Promise<void> {
  const { database, settings, smsGateway } = context;
  if (!smsGateway) throw new AppError('phone_verification_unavailable');

  const code = await database.transaction().execute(async (transaction) => {
    const dailyBudget = settings.sms?.SMS_DAILY_BUDGET;
    await consumeRateLimit(context, transaction, 'limit_sms_per_account', userId);
    await consumeRateLimit(context, transaction, 'limit_sms_budget', 'all', dailyBudget);
    const subject = getCodeSubject(userId, phone);
    return issueCode(context, transaction, { subject, recipient: phone, ip });
  });
  await smsGateway.sendSms(phone, buildCodeSms(code, language)).catch((cause: unknown) => {
    throw new AppError('code_delivery_failed', { cause });
  });
}

export async function verifyPhone(
  context: AppContext,
  userId: string,
  { phone, code }: PhoneVerification,
): Promise<User> {
  await consumeCode(context, getCodeSubject(userId, phone), code);
  return assignPhone(context, userId, phone);
}

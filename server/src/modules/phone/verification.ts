import type { User } from '@luumo/contract/accounts';
import { CODE_LIFETIME_MINUTES, type PhoneVerification } from '@luumo/contract/auth';
import type { Language } from '@luumo/contract/common';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { consumeCode, sendCode } from '../auth/codes';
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
  const { settings, smsGateway } = context;
  if (!smsGateway) throw new AppError('phone_verification_unavailable');

  await sendCode(context, {
    subject: getCodeSubject(userId, phone),
    recipient: phone,
    ip,
    channelAllowances: [
      { name: 'limit_sms_per_account', subject: userId },
      { name: 'limit_sms_budget', subject: 'all', maxCount: settings.sms?.SMS_DAILY_BUDGET },
    ],
    deliverCode: (code) => smsGateway.sendSms(phone, buildCodeSms(code, language)),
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

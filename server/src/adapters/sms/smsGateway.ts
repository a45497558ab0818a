export interface SmsGateway {
  /** `text` must stay within the GSM-7 alphabet and 160 characters. */
  sendSms(to: string, text: string): Promise<void>;
}

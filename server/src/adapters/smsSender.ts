/** `to` is an E.164 phone number. */
export type Sms = { to: string; text: string };

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}

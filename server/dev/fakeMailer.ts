import type { Mail, Mailer } from "../src/auth/mailer.js";

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  findMail(recipient: string): Mail[];
}

export function createFakeMailer(): FakeMailer {
  const sentMail: Mail[] = [];
  return {
    async sendMail(mail) {
      sentMail.push(mail);
    },
    findMail: recipient => sentMail.filter(mail => mail.to === recipient.trim().toLowerCase()),
  };
}

import { INVITATION_LIFETIME_DAYS, oneLine, type Invitation } from '@showfinch/contracts';
import type { Mail } from '../core/server';

export function invitationMail({
  email,
  inviterName,
  orgName,
}: Pick<Invitation, 'email' | 'inviterName' | 'orgName'>): Mail {
  // A line break in a name could otherwise pass for a line of ours.
  const subject = `${oneLine(inviterName)} invited you to ${oneLine(orgName)} on Showfinch`;
  const paragraphs = [
    `${subject}, where teams share short video messages.`,
    `To join, sign in to the Showfinch app as ${email} and accept the invitation in your Inbox.`,
    `It lasts ${INVITATION_LIFETIME_DAYS} days. If you don't want to join, ignore this message.`,
  ];
  return { to: email, subject, text: paragraphs.join('\n\n') };
}

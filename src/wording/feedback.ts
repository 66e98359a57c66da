import type { Letter, MailOutcome } from '@/logic/export/letter';

import type { OutcomeText } from './outcome';

export const FEEDBACK = {
  title: 'Feedback',
  category: 'Category',
  message: 'Message',
  blank: 'Write a message first.',
  note: 'Only your message and the app’s version go into the mail, and you send it yourself.',
  send: 'Open in mail',
  copy: 'Copy message',
  copied: 'Message copied',
  notCopied: 'Not copied. Select the text and copy it by hand.',
  noAddress: 'This build has no feedback address. Copy your message and send it to whoever gave you the app.',
};

export const CATEGORIES = {
  bug: { label: 'Bug', prompt: 'What did you do, and what went wrong?' },
  suggestion: { label: 'Suggestion', prompt: 'What would make the app more useful?' },
  question: { label: 'Question', prompt: 'What would you like to know?' },
};

type Category = keyof typeof CATEGORIES;

export const CATEGORY_OPTIONS = (Object.keys(CATEGORIES) as Category[]).map((value) => ({
  value,
  label: CATEGORIES[value].label,
}));

export const feedbackLetter = (category: Category, message: string, version: string): Letter => ({
  subject: `Options Premium Calculator: ${CATEGORIES[category].label}`,
  body: `${message.trim()}\n\nApp version ${version}`,
});

export const letterAsText = ({ subject, body }: Letter): string => `${subject}\n\n${body}`;

export const mailOutcomeText = (outcome: MailOutcome, address: string): OutcomeText =>
  (
    ({
      sent: { tone: 'green', text: 'Sent. Thank you.' },
      cancelled: { tone: 'secondary', text: 'Not sent. Your message is still here.' },
      opened: { tone: 'blue', text: `If no mail app opened, copy your message and send it to ${address}.` },
      noMailApp: {
        tone: 'orange',
        text: `No mail app is set up. Copy your message and send it to ${address}.`,
      },
    }) satisfies Record<MailOutcome, OutcomeText>
  )[outcome];

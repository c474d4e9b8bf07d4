const SIGN_IN_SUBJECT = /: (\d{6})$/;

/** Returns the code in the subject of a sign-in mail, or undefined for any other mail. */
export function readSignInCode({ subject }) {
  return SIGN_IN_SUBJECT.exec(subject)?.[1];
}

/** Creates a mailer that records each message in `messages` instead of sending it. */
export function createFakeMailer({ onMessage } = {}) {
  const messages = [];

  return {
    messages,

    async sendMail(message) {
      messages.push(message);
      onMessage?.(message);
    },

    /** Returns the latest `{ email, code }` sent to `email`, or to anyone if it is undefined. */
    findSignInCode(email) {
      const message = messages.findLast(
        (message) => readSignInCode(message) && (email === undefined || message.to === email),
      );
      return message && { email: message.to, code: readSignInCode(message) };
    },
  };
}

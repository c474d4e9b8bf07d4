import { CODE_LIFETIME_MINUTES } from "./signInRules.js";

const TEXTS = {
  tr: {
    title: "Yerime giriş kodunuz",
    usage: `Bu kod ${CODE_LIFETIME_MINUTES} dakika geçerlidir ve bir kez kullanılabilir. Kodu kimseyle paylaşmayın.`,
    disclaimer: "Bu kodu siz istemediyseniz bu e-postayı dikkate almayabilirsiniz.",
  },
  en: {
    title: "Your Yerime sign-in code",
    usage: `This code is valid for ${CODE_LIFETIME_MINUTES} minutes and works once. Do not share it with anyone.`,
    disclaimer: "If you did not ask for this code, you can ignore this e-mail.",
  },
};

export function buildSignInMail({ code, language }) {
  const { title, usage, disclaimer } = TEXTS[language];
  return { subject: `${title}: ${code}`, text: `${title}: ${code}\n\n${usage}\n\n${disclaimer}\n` };
}

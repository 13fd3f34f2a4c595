import type { Mail } from '../mail/mailer';

/** In both languages, since nothing is known about the reader yet. The subject shows in a notification. */
export const codeMail = (email: string, code: string): Mail => ({
  to: email,
  subject: `${code} is your Landslide Field Reporting code`,
  text: [
    `Your sign-in code is ${code}. It works once, for ten minutes.`,
    'If you did not ask for it, ignore this message.',
    '',
    `Mã đăng nhập của bạn là ${code}. Mã dùng được một lần, trong mười phút.`,
    'Nếu bạn không yêu cầu mã này, hãy bỏ qua thư.',
  ].join('\n'),
  consoleLine: `Sign-in code for ${email}: ${code}`,
});

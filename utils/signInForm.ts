import Joi from 'joi';

export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com';

// The backend owns the exact rule. This one catches typing mistakes in any script.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;
// Zero-width and text direction marks, which contact cards add to copied text.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export interface SignInFormValues {
  email: string;
}

export const signInSchema = Joi.object<SignInFormValues>({
  email: Joi.string()
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    // Joi's lowercase() follows the device locale, and Turkish maps "I" to a dotless "ı".
    .custom((email: string) => email.trim().toLowerCase())
    .pattern(EMAIL_PATTERN)
    .messages({ 'string.empty': 'Enter your email', 'string.pattern.base': INVALID_EMAIL_MESSAGE }),
});

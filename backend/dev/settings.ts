/** Defaults for development and tests. The production entry has none for these settings. */
export const DEV_SETTINGS = {
  MAIL_FROM: 'Fieldhop <no-reply@fieldhop.example>',
  OTP_SECRET: 'development-only-otp-secret-0000000000',
  CUSTOMER_API_KEY: 'development-only-customer-key-00000000',
  BACK_OFFICE_API_KEY: 'development-only-back-office-key-00000',
};

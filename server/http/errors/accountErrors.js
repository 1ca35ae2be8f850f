export const accountErrors = {
  invalid_credentials: { status: 401, message: "That email address and password don't match an account." },
  email_taken: {
    status: 409,
    message: 'There is already an account with this email address. Sign in instead.',
  },
};

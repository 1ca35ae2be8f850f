export const accountErrors = {
  invalid_credentials: { status: 401, message: "That email address and password don't match an account." },
  incorrect_password: { status: 403, message: "That isn't your current password." },
  reset_link_expired: {
    status: 404,
    message: "This link has expired or has been used. Ask for a new one on the app's sign-in screen.",
  },
  email_taken: {
    status: 409,
    message: 'There is already an account with this email address. Sign in instead.',
  },
  password_reset_unavailable: {
    status: 422,
    message: "We can't send reset emails at the moment. Please contact us.",
  },
};

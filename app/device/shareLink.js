import Share from 'react-native-share';

/** Opens the system share sheet. Closing it without sharing is not an error. */
export async function shareLink({ title, url }) {
  await Share.open({ title, subject: title, message: title, url, failOnCancel: false });
}

export const PAY_MESSAGES = {
  download_failed: 'The file did not download. Check your connection and free space, then retry.',
  share_failed: 'This phone could not share the file. Try again.',
};

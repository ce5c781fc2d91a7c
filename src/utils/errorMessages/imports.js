export const IMPORTS_MESSAGES = {
  document_unreadable: 'That file could not be opened. Save it to this phone and try again.',
  import_file_too_large: 'That file is over 5 MB. Split it into smaller files.',
};

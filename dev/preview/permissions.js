import { toast } from './toast';

const getStorageKey = (name) => `permission/${name}`;

/** Grants every request. Store 'blocked' under permission/<name> to see a refusal. */
export const permissions = {
  getStatus: async (name) => localStorage.getItem(getStorageKey(name)) ?? 'askable',

  async request(name) {
    localStorage.setItem(getStorageKey(name), 'granted');
    if (name === 'backgroundLocation') localStorage.setItem(getStorageKey('location'), 'granted');
    return 'granted';
  },

  openSettings: async () => toast.show('On a phone, this opens Settings'),
};

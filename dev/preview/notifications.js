import { toast } from './toast';

const DELIVERED_KEY = 'delivered-notifications';

let timers = [];

function deliverNotification({ title, body }) {
  if (localStorage.getItem('permission/notifications') !== 'granted') return;
  const delivered = JSON.parse(localStorage.getItem(DELIVERED_KEY) ?? '[]');
  localStorage.setItem(DELIVERED_KEY, JSON.stringify([...delivered, { title, body }]));
  toast.show(`Notification: ${title}`);
}

/** Delivers while the page is open, as a toast and to localStorage for end-to-end tests. */
export const notifications = {
  showNavigationNotice: async (notice) => deliverNotification(notice),
  dismissNavigationNotice: async () => {},

  async replaceSchedule(schedule) {
    timers.forEach(clearTimeout);
    timers = schedule.map((each) =>
      setTimeout(() => deliverNotification(each), each.fireAt - Date.now()),
    );
  },
};

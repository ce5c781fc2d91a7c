const TOAST_DURATION_MS = 3500;

export const toast = {
  show(message) {
    const element = document.createElement('div');
    element.role = 'status';
    element.textContent = message;
    element.style.cssText = `position: fixed; left: 50%; bottom: 120px; transform: translateX(-50%);
      max-width: 80%; padding: 10px 18px; border-radius: 20px; background: #171c30; color: #fff;
      font: 14px Inter_400Regular, sans-serif; pointer-events: none;`;
    document.body.append(element);
    setTimeout(() => element.remove(), TOAST_DURATION_MS);
  },
};

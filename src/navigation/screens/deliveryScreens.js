export const deliveryScreens = null;

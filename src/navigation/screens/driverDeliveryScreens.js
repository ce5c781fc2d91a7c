export const driverDeliveryScreens = null;

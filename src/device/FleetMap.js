export const FleetMap = () => null;

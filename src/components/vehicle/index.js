export { VehicleDiagram } from './VehicleDiagram';
export { VehicleDrawing } from './VehicleDrawing';
export { VEHICLE_ICONS } from './vehicleIcons';

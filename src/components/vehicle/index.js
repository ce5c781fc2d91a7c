export { VehicleDiagram } from './VehicleDiagram';
export { VehicleDrawing } from './VehicleDrawing';

export const ROUTING_MESSAGES = {
  routing_not_configured: 'Truck routing is not set up for your fleet yet.',
  routing_unavailable: 'Truck routing is not answering right now. Try again shortly.',
  route_dimensions_missing:
    'A vehicle has no height, width, length or mass on record. An admin can add them.',
  route_dimensions_unsupported:
    'Routing covers combinations up to 50 m and 100 t. Go by the permit for this one.',
  route_not_found: 'No road there is mapped as fitting a truck of this size and mass.',
  route_no_road_nearby: 'The start or a stop is more than 500 m from a mapped truck road.',
  route_disconnected: 'No mapped road joins these places.',
  route_too_long: 'That is too far for one route.',
  route_shift_required: 'Start your shift to get a route for your truck.',
  route_too_few_stops: 'Add a stop away from the depot to work out the distance.',
  route_depot_missing:
    'No depot is set. An admin can set it in Admin, under Operator settings. Or type the kilometres.',
  route_stop_not_located: 'A stop has no map position. Add one, then try again.',
  route_stale: 'The depot, stops or vehicles have just changed. Try again.',
  route_vehicles_changed: 'The office does not have your vehicle change yet. Try again shortly.',
};

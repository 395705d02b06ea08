import { accountResource } from './account';
import { alertsResource } from './alerts';
import { catalogueResource } from './catalogue';
import { departuresResource } from './departures';
import { feedbackResource } from './feedback';
import { invoicesResource } from './invoices';
import { itinerariesResource } from './itineraries';
import { mobilityStationsResource } from './mobilityStations';
import { operatorResource } from './operator';
import { ordersResource } from './orders';
import { passesResource } from './passes';
import { paymentProfileResource } from './paymentProfile';
import { placesResource } from './places';
import { poisResource } from './pois';
import { shuttlesResource } from './shuttles';
import { stopsResource } from './stops';
import { ticketsResource } from './tickets';
import { timeResource } from './time';

/**
 * @typedef {object} Resource
 * @property {() => object} [createState] Its part of `backend.state`
 * @property {Record<string, import('./index').RouteHandler>} routes By route, like `GET /pois/{id}`
 */

/** @type {Resource[]} */
export const resources = [
  accountResource,
  alertsResource,
  catalogueResource,
  departuresResource,
  feedbackResource,
  invoicesResource,
  itinerariesResource,
  mobilityStationsResource,
  operatorResource,
  ordersResource,
  passesResource,
  paymentProfileResource,
  placesResource,
  poisResource,
  shuttlesResource,
  stopsResource,
  ticketsResource,
  timeResource,
];

import enAccount from './en/account.json';
import enCommon from './en/common.json';
import enMap from './en/map.json';
import enPlan from './en/plan.json';
import enShuttle from './en/shuttle.json';
import enTickets from './en/tickets.json';
import jaAccount from './ja/account.json';
import jaCommon from './ja/common.json';
import jaMap from './ja/map.json';
import jaPlan from './ja/plan.json';
import jaShuttle from './ja/shuttle.json';
import jaTickets from './ja/tickets.json';

export const en = { ...enCommon, ...enPlan, ...enMap, ...enTickets, ...enShuttle, ...enAccount };
export const ja = { ...jaCommon, ...jaPlan, ...jaMap, ...jaTickets, ...jaShuttle, ...jaAccount };
